import { setExclusion } from '../../src/domain/relief/relief';
import type { ReliefScore } from '../../src/domain/schemas/relief';
import type { SoundKey } from '../../src/domain/schemas/sound';

/** Creates the relief scores of a user who has only excluded sounds. */
export function createExclusions(...soundKeys: SoundKey[]): ReliefScore[] {
  return soundKeys.flatMap(soundKey => setExclusion([], soundKey, true));
}
