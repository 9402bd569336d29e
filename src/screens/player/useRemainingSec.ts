import { useCallback, useSyncExternalStore } from 'react';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePlayback, usePlaybackState } from '../../hooks/usePlayback';

/** Under a second, so that a late callback never skips a digit. */
const POLL_INTERVAL_MS = 500;

/**
 * Returns the timer's remaining time, rounded up to `resolutionSec`, or null
 * without a timer. The caller re-renders only when that value changes.
 */
export function useRemainingSec(resolutionSec: number): number | null {
  const playback = usePlayback();
  const isCountingDown = usePlaybackState(
    state => state.status === 'playing' && state.request.timerMin !== null,
  );
  const shouldPoll = useIsScreenVisible() && isCountingDown;

  const subscribeToTimer = useCallback(
    (listener: () => void) => {
      const unsubscribe = playback.stateStore.subscribe(listener);
      if (!shouldPoll) {
        return unsubscribe;
      }
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(intervalId);
      };
    },
    [playback, shouldPoll],
  );

  return useSyncExternalStore(subscribeToTimer, () => {
    const remainingSec = playback.getRemainingSec();
    return remainingSec === null
      ? null
      : Math.ceil(remainingSec / resolutionSec) * resolutionSec;
  });
}
