import type { AppData } from '../schemas/appData';
import type { ReliefScore } from '../schemas/relief';
import type { SoundChoice, SoundKey } from '../schemas/sound';
import { hasAudibleLayer } from '../sound/audibleLayers';
import { createNoiseChoice, getSoundKey } from '../sound/soundCatalog';
import { getEligibleNoiseTypes } from './relief';

/**
 * Returns the key under which the user reported that `choice` makes the tinnitus
 * worse. Excluding a noise type also excludes every mix in which it is audible.
 */
export function findExcludedKey(
  scores: readonly ReliefScore[],
  choice: SoundChoice,
): SoundKey | undefined {
  const soundKeys = choice.presetId === null ? [] : [getSoundKey(choice)];
  if (hasAudibleLayer(choice.sound, 'noise')) {
    soundKeys.push(choice.sound.noiseType);
  }
  return scores.find(
    ({ soundKey, isExcluded }) => isExcluded && soundKeys.includes(soundKey),
  )?.soundKey;
}

export function isSoundExcluded(
  scores: readonly ReliefScore[],
  choice: SoundChoice,
): boolean {
  return findExcludedKey(scores, choice) !== undefined;
}

/** Returns pink noise, or the next plain noise that is not excluded. Returns null when all are. */
export function findFallbackNoise({
  profile,
  relief,
}: Pick<AppData, 'profile' | 'relief'>): SoundChoice | null {
  const [noiseType] = getEligibleNoiseTypes(relief);
  return noiseType ? createNoiseChoice(noiseType, profile) : null;
}
