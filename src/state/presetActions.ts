import { hasPremiumAccess } from '../domain/entitlement';
import type { Preset } from '../domain/schemas/preset';
import type { SoundSelection } from '../domain/schemas/sound';
import { canCreatePreset } from '../domain/sound/presets';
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

function detachPreset(
  selection: SoundSelection,
  presetId: string,
): SoundSelection {
  return selection.presetId === presetId
    ? { ...selection, presetId: null }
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
      sleepSelection:
        sleepSelection.presetId === presetId
          ? { ...sleepSelection, sound }
          : sleepSelection,
      lastPresetId: presetId,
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

/** Selections keep the deleted preset's sound. `lastPresetId` falls back to the newest preset. */
export function deletePreset({ store }: StateContext, presetId: string): void {
  const { settings, presets } = store.getState();
  const remainingPresets = presets.filter(({ id }) => id !== presetId);
  const newestPresetId = remainingPresets.at(-1)?.id ?? null;
  store.commitChanges({
    presets: remainingPresets,
    settings: {
      ...settings,
      editorSelection: detachPreset(settings.editorSelection, presetId),
      sleepSelection: detachPreset(settings.sleepSelection, presetId),
      lastPresetId:
        settings.lastPresetId === presetId
          ? newestPresetId
          : settings.lastPresetId,
    },
  });
}
