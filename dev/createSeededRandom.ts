import seedrandom from 'seedrandom';
import type { RandomSource } from '../src/domain/random';

export function createSeededRandom(seed: number): RandomSource {
  return seedrandom.alea(String(seed));
}
