import { highshelf, lowshelf } from 'digital-filter/iir/biquad.js';
import type { Sound } from '../../domain/schemas/sound';
import type { Filter } from './Filter';

const BASS_SHELF_HZ = 300;
const TREBLE_SHELF_HZ = 3000;

/** Designs the bass and treble shelves. A shelf at 0 dB needs no section. */
export function designToneFilter(
  { bassDb = 0, trebleDb = 0 }: Partial<Pick<Sound, 'bassDb' | 'trebleDb'>>,
  sampleRate: number,
): Filter {
  return [
    { designShelf: lowshelf, frequencyHz: BASS_SHELF_HZ, gainDb: bassDb },
    { designShelf: highshelf, frequencyHz: TREBLE_SHELF_HZ, gainDb: trebleDb },
  ]
    .filter(({ gainDb }) => gainDb !== 0)
    .map(({ designShelf, frequencyHz, gainDb }) =>
      designShelf(frequencyHz, Math.SQRT1_2, sampleRate, gainDb),
    );
}
