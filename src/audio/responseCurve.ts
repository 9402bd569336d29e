import { isTunedNoiseType } from '../domain/sound/tuning';
import { clamp } from '../utils/math';
import { calculateMagnitudes } from './filters/Filter';
import { designNoiseFilter, type NoiseSpectrum } from './filters/noiseFilter';

const CURVE_SAMPLE_RATE = 48_000;
const MIN_LEVEL_DB = -120;

/**
 * Returns the response of the noise's filter at each of `frequenciesHz`, in dB
 * relative to its peak, within [−120, 0]. The peak is the pass band of a tuned
 * type, and the highest requested point of the others.
 */
export function calculateResponseCurve(
  spectrum: NoiseSpectrum,
  frequenciesHz: readonly number[],
): number[] {
  const magnitudes = calculateMagnitudes(
    designNoiseFilter(spectrum, CURVE_SAMPLE_RATE),
    frequenciesHz,
    CURVE_SAMPLE_RATE,
  );
  const peakMagnitude = isTunedNoiseType(spectrum.noiseType)
    ? 1
    : Math.max(...magnitudes);
  return magnitudes.map(magnitude =>
    clamp(20 * Math.log10(magnitude / peakMagnitude), MIN_LEVEL_DB, 0),
  );
}
