import {
  addReliefTrial,
  type ReliefTrial,
  setExclusion,
} from '../domain/relief/relief';
import type { SoundKey } from '../domain/schemas/sound';
import type { StateContext } from './StateContext';

export function recordReliefTrial(
  { store, services }: StateContext,
  trial: ReliefTrial,
): void {
  store.commitChanges({
    relief: addReliefTrial(
      store.getState().relief,
      trial,
      services.clock.getNow(),
    ),
  });
}

export function setSoundExcluded(
  { store }: StateContext,
  soundKey: SoundKey,
  isExcluded: boolean,
): void {
  store.commitChanges({
    relief: setExclusion(store.getState().relief, soundKey, isExcluded),
  });
}
