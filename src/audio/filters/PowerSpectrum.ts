import { clamp, convertDbToGain, createRange } from '../../utils/math';

/** The powers of all bins add up to the mean power of the signal. */
export type PowerSpectrum = readonly { frequencyHz: number; power: number }[];

/** Resolves a smooth peak down to about a sixteenth of an octave wide. */
export const COARSE_BIN_WIDTH_OCT = 1 / 24;

const MIN_FREQUENCY_HZ = 15;
const MAX_FREQUENCY_HZ = 22_000;
const FIRST_OCTAVE_CENTER_HZ = 31.25;

/** Samples a power density, per hertz, in logarithmically spaced bins that end at `maxHz`. */
export function createPowerSpectrum(
  getDensity: (frequencyHz: number) => number,
  maxHz: number,
  binWidthOct: number,
): PowerSpectrum {
  const binCount = Math.floor(
    Math.log2(maxHz / MIN_FREQUENCY_HZ) / binWidthOct,
  );
  return createRange(binCount).map(index => {
    const frequencyHz = maxHz / 2 ** ((index + 0.5) * binWidthOct);
    const binWidthHz = frequencyHz * Math.LN2 * binWidthOct;
    return { frequencyHz, power: getDensity(frequencyHz) * binWidthHz };
  });
}

/** Creates a smooth spectrum from the levels of the octave bands from 31 Hz upwards. */
export function interpolateOctaveLevels(
  levelsDb: readonly number[],
): PowerSpectrum {
  function getDensity(frequencyHz: number): number {
    const position = Math.log2(frequencyHz / FIRST_OCTAVE_CENTER_HZ);
    const index = clamp(Math.floor(position), 0, levelsDb.length - 2);
    const lowerDb = levelsDb[index] ?? 0;
    const upperDb = levelsDb[index + 1] ?? 0;
    const levelDb = lowerDb + (upperDb - lowerDb) * (position - index);
    return convertDbToGain(levelDb) ** 2 / (frequencyHz * Math.LN2);
  }
  return createPowerSpectrum(
    getDensity,
    MAX_FREQUENCY_HZ,
    COARSE_BIN_WIDTH_OCT,
  );
}
