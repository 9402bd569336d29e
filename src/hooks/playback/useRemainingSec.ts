import { usePlayback, usePlaybackState } from './usePlayback';
import { usePolledPlaybackValue } from './usePolledPlaybackValue';

/** Returns the timer's remaining time, rounded up to `resolutionSec`, or null without a timer. */
export function useRemainingSec(resolutionSec: number): number | null {
  const playback = usePlayback();
  const isCountingDown = usePlaybackState(
    state => state.status === 'playing' && state.request.timerMin !== null,
  );
  return usePolledPlaybackValue(isCountingDown, () => {
    const remainingSec = playback.getRemainingSec();
    return remainingSec === null
      ? null
      : Math.ceil(remainingSec / resolutionSec) * resolutionSec;
  });
}
