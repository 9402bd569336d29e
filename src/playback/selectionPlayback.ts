import { chooseSleepSound } from '../domain/relief/sleepSound';
import type { AppData } from '../domain/schemas/appData';
import type { SoundChoice } from '../domain/schemas/sound';
import { isSameSound } from '../domain/sound/layers';
import {
  isSelectionOrigin,
  SELECTION_KEYS,
  type SelectionOrigin,
} from '../domain/sound/origins';
import { findMatchingPreset } from '../domain/sound/presets';
import { findMatchingSoundscape } from '../domain/sound/soundscapes';
import type { Runtime } from './Runtime';
import { createOriginSource, playSound } from './soundActions';

/** Returns the selected sound, without its preset once it no longer sounds like it. */
function getPlayableChoice(
  data: AppData,
  origin: SelectionOrigin,
): SoundChoice | null {
  const choice =
    origin === 'sleep' ? chooseSleepSound(data) : data.settings.editorSelection;
  if (!choice) {
    return null;
  }
  const isUnchanged =
    findMatchingPreset(data.presets, choice) ?? findMatchingSoundscape(choice);
  return isUnchanged ? choice : { ...choice, presetId: null };
}

/** Starts a listening session with the selection that is stored for `origin`. */
export function playSelection(runtime: Runtime, origin: SelectionOrigin): void {
  const data = runtime.store.getState();
  const choice = getPlayableChoice(data, origin);
  const { timerMin } = data.settings[SELECTION_KEYS[origin]];
  if (choice) {
    playSound(runtime, origin, { ...choice, timerMin });
  }
}

/** Applies each change of a selected sound, such as an edit or a new pitch, to its playback. */
export function startSelectionSync({ store, playback }: Runtime): void {
  store.subscribe((data, previousData) => {
    const origin = playback.stateStore.getState().request?.origin;
    if (!origin || !isSelectionOrigin(origin)) {
      return;
    }
    const choice = getPlayableChoice(data, origin);
    const previousChoice = getPlayableChoice(previousData, origin);
    if (choice === previousChoice) {
      return;
    }
    if (!choice) {
      playback.stop();
    } else if (
      choice.presetId !== previousChoice?.presetId ||
      !isSameSound(choice.sound, previousChoice.sound)
    ) {
      playback.updateSource(createOriginSource(data.settings, origin, choice));
    }
  });
}
