import { hasPremiumAccess } from '../domain/entitlement';
import type { Preset } from '../domain/schemas/preset';
import type { Sound, SoundSelection } from '../domain/schemas/sound';
import { canCreatePreset, getPresetSound } from '../domain/sound/presets';
import { createId } from '../utils/random';
import type { StateContext } from './StateContext';

function applyPresetChanges(
  presets: Preset[],
  presetId: string,
  changes: Partial<Preset>,
): Preset[] {
  return presets.map(preset =>
    preset.id === presetId ? { ...preset, ...changes } : preset,
  );
}

/** Gives `selection` the new `sound` of a preset, if it uses that preset. */
function followPreset(
  selection: SoundSelection,
  presetId: string,
  sound: Sound,
): SoundSelection {
  return selection.presetId === presetId ? { ...selection, sound } : selection;
}

/** Makes `selection` refer to `newPresetId`, if it uses the preset `presetId`. Its sound stays. */
function replacePresetId(
  selection: SoundSelection,
  presetId: string,
  newPresetId: string | null,
): SoundSelection {
  return selection.presetId === presetId
    ? { ...selection, presetId: newPresetId }
    : selection;
}

/** Saves what the Sounds tab shows as a new preset. */
export function createPreset(
  { store, services: { clock, random } }: StateContext,
  name: string,
): 'created' | 'limitReached' {
  const data = store.getState();
  const now = clock.getNow();
  const isPremium = hasPremiumAccess(data.entitlement, now);
  if (!canCreatePreset(data.presets.length, isPremium)) {
    return 'limitReached';
  }
  const { sound, timerMin } = data.settings.editorSelection;
  const id = createId(now, random);
  const createdAt = now.toISOString();
  store.commitChanges({
    presets: [
      ...data.presets,
      { ...sound, id, name, folderId: null, timerMin, createdAt },
    ],
    settings: {
      ...data.settings,
      editorSelection: { sound, presetId: id, timerMin },
      lastPresetId: id,
    },
  });
  return 'created';
}

/**
 * Overwrites a preset with what the Sounds tab shows. Sleep Mode follows if it
 * uses that preset.
 */
export function updatePreset({ store }: StateContext, presetId: string): void {
  const { presets, settings } = store.getState();
  const { editorSelection, sleepSelection } = settings;
  const { sound, timerMin } = editorSelection;
  store.commitChanges({
    presets: applyPresetChanges(presets, presetId, { ...sound, timerMin }),
    settings: {
      ...settings,
      editorSelection: { sound, presetId, timerMin },
      sleepSelection: followPreset(sleepSelection, presetId, sound),
      lastPresetId: presetId,
    },
  });
}

/** Undoes `updatePreset`, given the preset and the Sounds tab's `presetId` from before it. The tab keeps its sound. */
export function undoPresetUpdate(
  { store }: StateContext,
  previousPreset: Preset,
  previousEditorPresetId: string | null,
): void {
  const { presets, settings } = store.getState();
  const { id, timerMin } = previousPreset;
  const sound = getPresetSound(previousPreset);
  store.commitChanges({
    presets: applyPresetChanges(presets, id, { ...sound, timerMin }),
    settings: {
      ...settings,
      editorSelection: replacePresetId(
        settings.editorSelection,
        id,
        previousEditorPresetId,
      ),
      sleepSelection: followPreset(settings.sleepSelection, id, sound),
    },
  });
}

export function renamePreset(
  { store }: StateContext,
  presetId: string,
  name: string,
): void {
  store.commitChanges({
    presets: applyPresetChanges(store.getState().presets, presetId, { name }),
  });
}

export function movePreset(
  { store }: StateContext,
  presetId: string,
  folderId: string | null,
): void {
  store.commitChanges({
    presets: applyPresetChanges(store.getState().presets, presetId, {
      folderId,
    }),
  });
}

/**
 * Selections keep the deleted preset's sound. Sleep Mode keeps its id too, so that
 * an exclusion still applies. `lastPresetId` falls back to the newest preset.
 */
export function deletePreset({ store }: StateContext, presetId: string): void {
  const { settings, presets } = store.getState();
  const remainingPresets = presets.filter(({ id }) => id !== presetId);
  const newestPresetId = remainingPresets.at(-1)?.id ?? null;
  store.commitChanges({
    presets: remainingPresets,
    settings: {
      ...settings,
      editorSelection: replacePresetId(
        settings.editorSelection,
        presetId,
        null,
      ),
      lastPresetId:
        settings.lastPresetId === presetId
          ? newestPresetId
          : settings.lastPresetId,
    },
  });
}
