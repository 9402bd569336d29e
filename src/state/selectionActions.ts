import type { Preset } from '../domain/schemas/preset';
import type { NoiseType, Sound, SoundSelection } from '../domain/schemas/sound';
import { createPresetSelection, getPresetSound } from '../domain/sound/presets';
import {
  SELECTION_KEYS,
  type SelectionOrigin,
} from '../domain/sound/soundSelection';
import { limitSoundVolume } from '../domain/sound/soundVolume';
import { createTunedSound, getProfileTuning } from '../domain/sound/tuning';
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

/** Switches to `noiseType` at the user's current pitch, keeping the volume and the layers. */
export function selectEditorNoiseType(
  context: StateContext,
  noiseType: NoiseType,
): void {
  const tuning = getProfileTuning(context.store.getState().profile);
  updateSelectedSound(context, 'sounds', { ...tuning, noiseType });
}

export function selectEditorPreset(
  context: StateContext,
  preset: Preset,
): void {
  updateSettings(context, {
    editorSelection: createPresetSelection(preset),
    lastPresetId: preset.id,
  });
}

/** Switches to `noiseType` without layers, keeping the volume and the timer. */
export function selectSleepNoiseType(
  context: StateContext,
  noiseType: NoiseType,
): void {
  const sound = createTunedSound(noiseType, context.store.getState().profile);
  const { volume } = getSelection(context, 'sleep').sound;
  updateSelection(context, 'sleep', {
    sound: { ...sound, volume },
    presetId: null,
  });
}

/** Keeps the timer, and limits `preset` to the current Sleep Mode volume. */
export function selectSleepPreset(context: StateContext, preset: Preset): void {
  const { sound, timerMin } = getSelection(context, 'sleep');
  updateSettings(context, {
    sleepSelection: {
      sound: limitSoundVolume(getPresetSound(preset), sound),
      presetId: preset.id,
      timerMin,
    },
    lastPresetId: preset.id,
  });
}
