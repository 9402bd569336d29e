import {
  addReliefTrial,
  getEligibleNoiseTypes,
  type ReliefTrial,
  setExclusion,
} from '../domain/relief/relief';
import type { NoiseType } from '../domain/schemas/sound';
import { selectSleepNoiseType } from './selectionActions';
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

/** Also replaces an excluded sound in Sleep Mode, which starts without showing it first. */
export function setSoundExcluded(
  context: StateContext,
  noiseType: NoiseType,
  isExcluded: boolean,
): void {
  const { store } = context;
  const relief = setExclusion(store.getState().relief, noiseType, isExcluded);
  store.commitChanges({ relief });

  const sleepType = store.getState().settings.sleepSelection.sound.noiseType;
  const [replacementType] = getEligibleNoiseTypes(relief);
  if (isExcluded && noiseType === sleepType && replacementType) {
    selectSleepNoiseType(context, replacementType);
  }
}
