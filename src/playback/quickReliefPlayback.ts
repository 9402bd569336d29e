import { chooseQuickReliefSound } from '../domain/relief/quickRelief';
import type { AppData } from '../domain/schemas/appData';
import type { SoundChoice } from '../domain/schemas/sound';
import { getOriginNoiseSource } from './playbackSelectors';
import {
  isPlayingOrStarting,
  type PauseReason,
  type PlaybackState,
} from './PlaybackState';
import type { Runtime } from './Runtime';
import { createOriginSource, playSound } from './soundActions';

/** Any other pause stays, so that the sound cannot start during a call or move to the speaker. */
const RESUMABLE_REASONS: PauseReason[] = ['user', 'otherAudio'];

/** Returns what Quick Relief is playing, or else what `startQuickRelief` would play. */
function getQuickReliefChoice(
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
  if (state.status === 'paused' && RESUMABLE_REASONS.includes(state.reason)) {
    playback.resume();
  }
}
