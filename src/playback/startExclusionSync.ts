import { isSoundExcluded } from '../domain/relief/exclusions';
import type { Runtime } from './Runtime';

/** Stops the current sound, be it playing or paused, when the user excludes it. */
export function startExclusionSync({ store, playback }: Runtime): void {
  store.subscribe(({ relief }, previousData) => {
    const source = playback.stateStore.getState().request?.source;
    const changedScores = relief.filter(
      score => !previousData.relief.includes(score),
    );
    if (source?.kind === 'noise' && isSoundExcluded(changedScores, source)) {
      playback.stop();
    }
  });
}
