import {
  type AmbienceId,
  NOISE_TYPES,
  type Sound,
} from '../../../src/domain/schemas/sound';
import { setAmbiences } from '../../../src/domain/sound/layers';
import { FULL_VOLUME_SOUND } from './renderGraphs';

/** Every noise type, and the tuned ones at both ends of the pitch range. */
export const NOISE_VARIANTS: Partial<Sound>[] = [
  ...NOISE_TYPES.map(noiseType => ({ noiseType })),
  { noiseType: 'narrowband', centerHz: 250 },
  { noiseType: 'narrowband', centerHz: 16_000 },
  { noiseType: 'notched', centerHz: 250, notchWidthOct: 0.5 },
  { noiseType: 'notched', centerHz: 16_000, notchWidthOct: 2 },
];

/** The four corners of the bass and treble ranges. */
export const EXTREME_TONES = [-12, 12].flatMap(bassDb =>
  [-12, 12].map(trebleDb => ({ bassDb, trebleDb })),
);

/** Returns noise, `ambienceIds` and binaural beats, each at volume 1. */
export function createFullMix(
  ambienceIds: readonly AmbienceId[],
  overrides: Partial<Sound> = {},
): Sound {
  return setAmbiences(
    { ...FULL_VOLUME_SOUND, binaural: 'relax', ...overrides },
    ambienceIds.map(ambience => ({ ambience, ambienceVolume: 1 })),
  );
}

/** The five layers and the filters that take the most CPU. */
export const HEAVIEST_MIX = createFullMix(['ocean', 'crickets', 'chimes'], {
  noiseType: 'notched',
  notchBase: 'pink',
  centerHz: 500,
  bassDb: 6,
  trebleDb: -6,
});
