import { chooseQuickReliefSound } from '../domain/relief/quickRelief';
import type { AppData } from '../domain/schemas/appData';
import type { SoundChoice } from '../domain/schemas/sound';
import { getOriginNoiseSource } from './playbackSelectors';
import { isPlayingOrStarting, type PlaybackState } from './PlaybackState';
import type { Runtime } from './Runtime';
import { createOriginSource, playSound } from './soundActions';

/** Returns what Quick Relief is playing, or else what `startQuickRelief` would play. */
export function getQuickReliefChoice(
  data: AppData,
  state: PlaybackState,
): SoundChoice | null {
  const playingSource = isPlayingOrStarting(state)
    ? getOriginNoiseSource(state, 'quickRelief')
    : null;
  return playingSource ?? chooseQuickReliefSound(data)?.choice ?? null;
}

/** A paused session continues with the current choice, which a vote may have changed. */
export function startQuickRelief(runtime: Runtime): void {
  const { store, playback } = runtime;
  const data = store.getState();
  const state = playback.stateStore.getState();
  const choice = getQuickReliefChoice(data, state);
  if (!choice) {
    return;
  }
  if (state.request?.origin !== 'quickRelief') {
    playSound(runtime, 'quickRelief', { ...choice, timerMin: null });
    return;
  }
  playback.updateSource(
    createOriginSource(data.settings, 'quickRelief', choice),
  );
  // Other pauses stay, so that a headphone disconnection cannot resume on the speaker.
  if (state.status === 'paused' && state.reason === 'user') {
    playback.resume();
  }
}
