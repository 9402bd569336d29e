// This file repeats version 1's constants, so that later changes to the app cannot alter it.
// Its input is not validated yet: a malformed value passes through, for the schema to reject.

export type RawData = Record<string, unknown>;

const DEFAULT_VOLUME = 0.3;
const AMBIENCE_LOUDNESS_RATIO = 0.6;
const BINAURAL_LOUDNESS_RATIO = 2 / 3;

function isRecord(value: unknown): value is RawData {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mapRecord(
  value: unknown,
  migrate: (record: RawData) => RawData,
): unknown {
  return isRecord(value) ? migrate(value) : value;
}

function listRecords(value: unknown): RawData[] {
  return Array.isArray(value) ? value.filter(isRecord) : [];
}

/** In version 1, binaural beats followed the volume of the noise. */
function migrateSound(sound: unknown): unknown {
  return mapRecord(sound, record => ({
    ...record,
    binauralVolume: record.volume,
  }));
}

function migrateSelection(selection: unknown): unknown {
  return mapRecord(selection, record => ({
    ...record,
    sound: migrateSound(record.sound),
  }));
}

/** Returns the master volume at which `sound` is as loud as in version 1. */
function getMasterVolume(sound: unknown): number {
  if (!isRecord(sound)) {
    return DEFAULT_VOLUME;
  }
  const volumes = [
    Number(sound.volume),
    sound.ambience === 'none'
      ? 0
      : Number(sound.ambienceVolume) * AMBIENCE_LOUDNESS_RATIO,
    sound.binaural === 'none'
      ? 0
      : Number(sound.volume) * BINAURAL_LOUDNESS_RATIO,
  ];
  return Math.min(
    Math.sqrt(Math.hypot(...volumes.map(volume => volume ** 2))),
    1,
  );
}

/** Without a ranking, version 1's Quick Relief played the last preset at its own volume. It must not get louder. */
function getReliefVolume(data: RawData, settings: RawData): unknown {
  const { reliefVolume = DEFAULT_VOLUME } = settings;
  const presets = listRecords(data.presets);
  const lastPreset =
    presets.find(({ id }) => id === settings.lastPresetId) ?? presets.at(-1);
  const hasRanking = listRecords(data.relief).some(
    ({ trials, isExcluded }) => trials !== 0 && !isExcluded,
  );
  return lastPreset && !hasRanking && typeof reliefVolume === 'number'
    ? Math.min(reliefVolume, getMasterVolume(lastPreset))
    : reliefVolume;
}

function migrateSettings(data: RawData, settings: RawData): RawData {
  const { editorSelection, sleepSelection, shouldRepeatMusic } = settings;
  return {
    ...settings,
    editorSelection: migrateSelection(editorSelection),
    sleepSelection: migrateSelection(sleepSelection),
    sleepVolume: getMasterVolume(
      isRecord(sleepSelection) && sleepSelection.sound,
    ),
    musicRepeatMode: shouldRepeatMusic === true ? 'all' : 'off',
    reliefVolume: getReliefVolume(data, settings),
  };
}

/** Derives the fields whose schema default would change what the user had. */
export function migrateToVersion2(data: RawData): RawData {
  const { musicFile, presets, settings = {} } = data;
  return {
    ...data,
    presets: Array.isArray(presets) ? presets.map(migrateSound) : presets,
    songs: isRecord(musicFile) ? [{ ...musicFile, sizeBytes: null }] : [],
    settings: mapRecord(settings, record => migrateSettings(data, record)),
  };
}
