import {
  isRecord,
  listRecords,
  mapRecord,
  mapRecords,
  type RawData,
} from './rawData';

// This file repeats version 1's constants, so that later changes to the app cannot alter it.
const DEFAULT_VOLUME = 0.3;
const VOLUME_CAP = 0.8;
const AMBIENCE_LOUDNESS_RATIO = 0.6;
const BINAURAL_LOUDNESS_RATIO = 2 / 3;

/** In version 1, binaural beats followed the volume of the noise. */
function migrateSound(sound: RawData): RawData {
  return { ...sound, binauralVolume: sound.volume };
}

function migrateSelection(selection: RawData): RawData {
  return { ...selection, sound: mapRecord(selection.sound, migrateSound) };
}

/** Version 1 copied the match of a single ear to `matchedFreqHz`, which then passed for the other ear's. */
function migrateProfile(profile: RawData): RawData {
  const earPitchesHz = [
    profile.leftMatchedFreqHz,
    profile.rightMatchedFreqHz,
  ].filter(pitchHz => typeof pitchHz === 'number');
  const isCopy =
    earPitchesHz.length === 1 && earPitchesHz[0] === profile.matchedFreqHz;
  return isCopy ? { ...profile, matchedFreqHz: null } : profile;
}

/** Returns the master volume at which `sound` is as loud as in version 1, which capped each layer. */
function getMasterVolume(sound: unknown, settings: RawData): number {
  if (!isRecord(sound)) {
    return DEFAULT_VOLUME;
  }
  const maxVolume = settings.isVolumeCapEnabled === false ? 1 : VOLUME_CAP;
  const noiseVolume = Math.min(Number(sound.volume), maxVolume);
  const ambienceVolume = Math.min(Number(sound.ambienceVolume), maxVolume);
  const gains = [
    noiseVolume,
    sound.ambience === 'none' ? 0 : ambienceVolume * AMBIENCE_LOUDNESS_RATIO,
    sound.binaural === 'none' ? 0 : noiseVolume * BINAURAL_LOUDNESS_RATIO,
  ].map(volume => volume ** 2);
  return Math.min(Math.sqrt(Math.hypot(...gains)), maxVolume);
}

/** Returns the preset that version 1's Quick Relief played, if it played one. */
function findQuickReliefPreset(data: RawData, settings: RawData) {
  const scores = listRecords(data.relief);
  if (scores.some(({ trials, isExcluded }) => trials !== 0 && !isExcluded)) {
    return undefined;
  }
  const excludedTypes = new Set(
    scores.filter(score => score.isExcluded).map(score => score.soundKey),
  );
  const presets = listRecords(data.presets).filter(
    ({ noiseType }) => !excludedTypes.has(noiseType),
  );
  return (
    presets.find(({ id }) => id === settings.lastPresetId) ?? presets.at(-1)
  );
}

/** That preset had its own volume, and now shares the Relief Engine's. Neither may get louder. */
function getReliefVolume(data: RawData, settings: RawData): unknown {
  const { reliefVolume = DEFAULT_VOLUME } = settings;
  const preset = findQuickReliefPreset(data, settings);
  return preset && typeof reliefVolume === 'number'
    ? Math.min(reliefVolume, getMasterVolume(preset, settings))
    : reliefVolume;
}

function migrateSettings(data: RawData, settings: RawData): RawData {
  const { editorSelection, sleepSelection, shouldRepeatMusic } = settings;
  const sleepSound = isRecord(sleepSelection) ? sleepSelection.sound : null;
  return {
    ...settings,
    editorSelection: mapRecord(editorSelection, migrateSelection),
    sleepSelection: mapRecord(sleepSelection, migrateSelection),
    sleepVolume: getMasterVolume(sleepSound, settings),
    musicRepeatMode: shouldRepeatMusic === true ? 'all' : 'off',
    reliefVolume: getReliefVolume(data, settings),
  };
}

/** Derives the fields whose schema default would change what the user had. */
export function migrateToVersion2(data: RawData): RawData {
  const { musicFile, presets, profile, settings = {} } = data;
  return {
    ...data,
    profile: mapRecord(profile, migrateProfile),
    presets: mapRecords(presets, migrateSound),
    songs: isRecord(musicFile) ? [{ ...musicFile, sizeBytes: null }] : [],
    settings: mapRecord(settings, record => migrateSettings(data, record)),
  };
}
