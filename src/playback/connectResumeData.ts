import { ORIGINS } from '../domain/sound/origins';
import { saveMusicPosition } from '../state/musicActions';
import type { StateContext } from '../state/StateContext';
import { attemptWrite } from '../storage/storageErrors';
import { getActiveFileName } from './musicSelectors';
import { isPlayingOrStarting, type PlaybackState } from './PlaybackState';
import type { Runtime } from './Runtime';

/** A test signal stops with its screen, so nobody misses it after the process has ended. */
function isBackgroundSoundPlaying(state: PlaybackState): boolean {
  return (
    state.request !== null &&
    isPlayingOrStarting(state) &&
    !ORIGINS[state.request.origin].isTestSignal
  );
}

function saveLastPlayingAt({ playback, services, store }: Runtime): void {
  const lastPlayingAt = isBackgroundSoundPlaying(playback.stateStore.getState())
    ? services.clock.getNow().toISOString()
    : null;
  attemptWrite(services.logger, () => store.commitChanges({ lastPlayingAt }));
}

function saveSongPosition(
  runtime: Runtime,
  fileName: string | undefined,
): void {
  if (fileName) {
    const positionSec = runtime.playback.getMusicPositionSec();
    saveMusicPosition(runtime, { fileName, positionSec });
  }
}

/** Stores what the next launch needs if the system ends the process now. */
export function saveResumeData(runtime: Runtime): void {
  saveLastPlayingAt(runtime);
  saveSongPosition(
    runtime,
    getActiveFileName(runtime.playback.stateStore.getState()),
  );
}

/** Keeps `lastPlayingAt` and `musicPosition` current when a sound starts, pauses or stops. */
export function connectResumeData(runtime: Runtime): void {
  const { stateStore } = runtime.playback;
  stateStore.subscribe((state, previousState) => {
    if (
      isBackgroundSoundPlaying(state) !==
      isBackgroundSoundPlaying(previousState)
    ) {
      saveLastPlayingAt(runtime);
    }
    const fileName = getActiveFileName(state);
    if (!fileName) {
      saveSongPosition(runtime, getActiveFileName(previousState));
    } else if (
      state.status !== previousState.status &&
      state.status !== 'starting'
    ) {
      saveSongPosition(runtime, fileName);
    }
  });
  // The user may close the app from the app switcher next.
  runtime.services.appLifecycle.addChangeListener(isInForeground => {
    if (!isInForeground) {
      saveSongPosition(runtime, getActiveFileName(stateStore.getState()));
    }
  });
}

export function clearLastPlayingAt({ store }: StateContext): void {
  store.commitChanges({ lastPlayingAt: null });
}
