import { getEligibleNoiseTypes } from '../relief/relief';
import type { Profile } from '../schemas/profile';
import type { ReliefScore } from '../schemas/relief';
import type { Sound } from '../schemas/sound';
import { createTunedSound } from '../sound/tuning';
import type { ListenTask } from './curriculum';

/** Replaces a noise type that `relief` excludes. Returns null when it excludes them all. */
export function createTaskSound(
  task: ListenTask,
  profile: Profile,
  relief: readonly ReliefScore[],
): Sound | null {
  const eligibleTypes = getEligibleNoiseTypes(relief);
  const noiseType = eligibleTypes.includes(task.noiseType)
    ? task.noiseType
    : eligibleTypes[0];
  return noiseType === undefined
    ? null
    : { ...createTunedSound(noiseType, profile), ambience: task.ambience };
}
