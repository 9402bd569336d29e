import type { ListenTask } from './curriculum';
import type { Profile } from './schemas/profile';
import type { ReliefScore } from './schemas/relief';
import type { NoiseType, Sound } from './schemas/sound';
import { createTunedSound } from './tuning';

/** Softest first. */
const FALLBACK_NOISE_TYPES: NoiseType[] = [
  'pink',
  'brown',
  'notched',
  'white',
  'narrowband',
];

/** Replaces a noise type that `relief` excludes. Returns null when it excludes them all. */
export function createTaskSound(
  task: ListenTask,
  profile: Profile,
  relief: readonly ReliefScore[],
): Sound | null {
  const excludedTypes = relief
    .filter(({ isExcluded }) => isExcluded)
    .map(({ soundKey }) => soundKey);
  const noiseType = [task.noiseType, ...FALLBACK_NOISE_TYPES].find(
    type => !excludedTypes.includes(type),
  );
  return noiseType === undefined
    ? null
    : { ...createTunedSound(noiseType, profile), ambience: task.ambience };
}

/** A task has one volume slider, which sets the noise and its ambience together. */
export function applyTaskVolume(sound: Sound, volume: number): Sound {
  return { ...sound, volume, ambienceVolume: volume };
}
