import { useCallback, useSyncExternalStore } from 'react';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { usePlayback } from './usePlayback';

/** Under a second, so that a late callback never skips a digit. */
const POLL_INTERVAL_MS = 500;

/**
 * Follows a value of the audio clock, which emits no events. `getValue` runs on
 * each playback state change, and at an interval while `isChanging` and the
 * screen is visible. The caller re-renders only when the value differs.
 */
export function usePolledPlaybackValue<Value extends number | null>(
  isChanging: boolean,
  getValue: () => Value,
): Value {
  const { stateStore } = usePlayback();
  const shouldPoll = useIsScreenVisible() && isChanging;
  const subscribeToValue = useCallback(
    (listener: () => void) => {
      const unsubscribe = stateStore.subscribe(listener);
      if (!shouldPoll) {
        return unsubscribe;
      }
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(intervalId);
      };
    },
    [shouldPoll, stateStore],
  );
  return useSyncExternalStore(subscribeToValue, getValue);
}
