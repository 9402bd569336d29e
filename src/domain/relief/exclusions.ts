import type { AppData } from '../schemas/appData';
import type { ReliefScore } from '../schemas/relief';
import type { SoundChoice, SoundKey } from '../schemas/sound';
import { getLayerVolume } from '../sound/layers';
import { createNoiseChoice, getSoundKey } from '../sound/soundCatalog';
import { scaleSound } from '../sound/soundVolume';
import { getEligibleNoiseTypes } from './relief';

/**
 * Returns whether the user reported that `choice` makes the tinnitus worse.
 * Excluding a noise type also excludes every mix in which it is audible.
 */
export function isSoundExcluded(
  scores: readonly ReliefScore[],
  choice: SoundChoice,
): boolean {
  const soundKeys: SoundKey[] = [getSoundKey(choice)];
  // A master volume makes every layer of a silent sound audible.
  if (getLayerVolume(scaleSound(choice.sound, 1), 'noise') > 0) {
    soundKeys.push(choice.sound.noiseType);
  }
  return scores.some(
    ({ soundKey, isExcluded }) => isExcluded && soundKeys.includes(soundKey),
  );
}

/** Returns pink noise, or the next plain noise that is not excluded. Returns null when all are. */
export function findFallbackNoise({
  profile,
  relief,
}: Pick<AppData, 'profile' | 'relief'>): SoundChoice | null {
  const [noiseType] = getEligibleNoiseTypes(relief);
  return noiseType ? createNoiseChoice(noiseType, profile) : null;
}
