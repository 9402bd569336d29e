import type { SoundChoice } from '../domain/schemas/sound';
import { updateSettings } from './settingsActions';
import type { StateContext } from './StateContext';

/** Keeps the volume and the timer. */
export function selectSleepSound(
  context: StateContext,
  { sound, presetId }: SoundChoice,
): void {
  const { presets, settings } = context.store.getState();
  const isUserPreset = presets.some(({ id }) => id === presetId);
  updateSettings(context, {
    sleepSelection: { ...settings.sleepSelection, sound, presetId },
    lastPresetId: isUserPreset ? presetId : settings.lastPresetId,
  });
}
