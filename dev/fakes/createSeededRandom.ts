import seedrandom from 'seedrandom';
import type { RandomSource } from '../../src/utils/random';

export function createSeededRandom(seed: number): RandomSource {
  return seedrandom.alea(String(seed));
}
