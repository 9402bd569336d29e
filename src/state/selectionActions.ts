import type { Preset } from '../domain/schemas/preset';
import type { NoiseType, Sound, SoundSelection } from '../domain/schemas/sound';
import { setNoiseType } from '../domain/sound/mixer';
import { SELECTION_KEYS, type SelectionOrigin } from '../domain/sound/origins';
import { createEditorSelection } from '../domain/sound/presets';
import { getProfileTuning } from '../domain/sound/tuning';
import { updateSettings } from './settingsActions';
import type { StateContext } from './StateContext';

function getSelection(
  { store }: StateContext,
  origin: SelectionOrigin,
): SoundSelection {
  return store.getState().settings[SELECTION_KEYS[origin]];
}

export function updateSelection(
  context: StateContext,
  origin: SelectionOrigin,
  changes: Partial<SoundSelection>,
): void {
  updateSettings(context, {
    [SELECTION_KEYS[origin]]: { ...getSelection(context, origin), ...changes },
  });
}

export function updateSelectedSound(
  context: StateContext,
  origin: SelectionOrigin,
  changes: Partial<Sound>,
): void {
  updateSelection(context, origin, {
    sound: { ...getSelection(context, origin).sound, ...changes },
  });
}

/** Replaces the sound of the Sounds tab with the result of `transformSound`. */
export function editSound(
  context: StateContext,
  transformSound: (sound: Sound) => Sound,
): void {
  updateSelection(context, 'sounds', {
    sound: transformSound(getSelection(context, 'sounds').sound),
  });
}

/** Switches to an audible `noiseType` at the user's current pitch, keeping the other layers. */
export function selectEditorNoiseType(
  context: StateContext,
  noiseType: NoiseType,
): void {
  const tuning = getProfileTuning(context.store.getState().profile);
  editSound(context, sound => setNoiseType({ ...sound, ...tuning }, noiseType));
}

export function selectEditorPreset(
  context: StateContext,
  preset: Preset,
): void {
  updateSettings(context, {
    editorSelection: createEditorSelection(
      preset,
      context.store.getState().settings,
    ),
    lastPresetId: preset.id,
  });
}
