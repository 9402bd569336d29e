import type { AppData } from '../schemas/appData';
import type { Folder, Preset } from '../schemas/preset';
import type { Settings } from '../schemas/settings';
import {
  DEFAULT_SOUND,
  type Sound,
  soundSchema,
  type SoundSelection,
} from '../schemas/sound';
import { isSameMix } from './audibleLayers';
import {
  getLayerKey,
  isSameSound,
  listLayers,
  mapLayerVolumes,
} from './layers';
import { getMaxVolume } from './volume';

export const FREE_PRESET_LIMIT = 3;

export type PresetListItem =
  | { kind: 'preset'; preset: Preset }
  | { kind: 'folder'; folder: Folder; presetCount: number };

export function canCreatePreset(
  presetCount: number,
  isPremium: boolean,
): boolean {
  return isPremium || presetCount < FREE_PRESET_LIMIT;
}

/** Returns whether saving `sound` over `savedSound` would add a premium layer. */
export function addsPremiumLayer(
  sound: Sound,
  savedSound: Sound = DEFAULT_SOUND,
): boolean {
  const savedKeys = listLayers(savedSound).map(getLayerKey);
  return listLayers(sound).some(
    layer => layer.kind !== 'noise' && !savedKeys.includes(getLayerKey(layer)),
  );
}

export function getPresetSound(preset: Preset): Sound {
  // Parsing drops the fields that are not part of the sound.
  return soundSchema.parse(preset);
}

/** Returns what the Sounds tab shows for `preset`, whose volumes can exceed the cap. */
export function createEditorSelection(
  preset: Preset,
  settings: Settings,
): SoundSelection {
  return {
    sound: mapLayerVolumes(getPresetSound(preset), ({ volume }) =>
      Math.min(volume, getMaxVolume(settings)),
    ),
    presetId: preset.id,
    timerMin: preset.timerMin,
  };
}

/** Returns the preset `presetId` while `sound` is the same mix, at any volume. */
export function findMatchingPreset(
  presets: readonly Preset[],
  { sound, presetId }: Pick<SoundSelection, 'sound' | 'presetId'>,
): Preset | undefined {
  return presets.find(
    preset => preset.id === presetId && isSameMix(preset, sound),
  );
}

/** Returns the preset that the Sounds tab shows, if it has unsaved changes. */
export function findEditedPreset({
  presets,
  settings,
}: Pick<AppData, 'presets' | 'settings'>): Preset | undefined {
  const { sound, presetId, timerMin } = settings.editorSelection;
  return presets.find(
    preset =>
      preset.id === presetId &&
      (preset.timerMin !== timerMin ||
        !isSameSound(createEditorSelection(preset, settings).sound, sound)),
  );
}

/** Lists the presets without a folder, then each folder and its presets. Presets are newest first. */
export function createPresetListItems(
  presets: readonly Preset[],
  folders: readonly Folder[],
): PresetListItem[] {
  function listPresets(folderId: string | null): PresetListItem[] {
    return presets
      .filter(preset => preset.folderId === folderId)
      .reverse()
      .map(preset => ({ kind: 'preset', preset }));
  }

  function listFolder(folder: Folder): PresetListItem[] {
    const items = listPresets(folder.id);
    return [{ kind: 'folder', folder, presetCount: items.length }, ...items];
  }

  return [...listPresets(null), ...folders.flatMap(listFolder)];
}
