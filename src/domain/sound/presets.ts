import type { Folder, Preset } from '../schemas/preset';
import {
  DEFAULT_SOUND,
  type Sound,
  soundSchema,
  type SoundSelection,
} from '../schemas/sound';
import { isSameMix } from './audibleLayers';
import { getLayerKey, isSameSound, listLayers } from './layers';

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

export function createPresetSelection(preset: Preset): SoundSelection {
  return {
    sound: getPresetSound(preset),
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

/** Returns the preset that the selection came from, if the selection has unsaved changes. */
export function findEditedPreset(
  presets: readonly Preset[],
  { sound, presetId, timerMin }: SoundSelection,
): Preset | undefined {
  return presets.find(
    preset =>
      preset.id === presetId &&
      (preset.timerMin !== timerMin || !isSameSound(preset, sound)),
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
