import { clamp } from '../utils/math';
import { calculateMagnitudes } from './filters/Filter';
import { designNoiseFilters, type NoiseSpectrum } from './filters/noiseFilter';

const CURVE_SAMPLE_RATE = 48_000;
const MIN_LEVEL_DB = -120;

/**
 * Returns the response of the noise's filters at each of `frequenciesHz`, in dB
 * relative to its peak, within [−120, 0]. The peak is the center of narrowband
 * noise, and otherwise the highest requested point before the notch.
 */
export function calculateResponseCurve(
  spectrum: NoiseSpectrum,
  frequenciesHz: readonly number[],
): number[] {
  const { source, tone, notch } = designNoiseFilters(
    spectrum,
    CURVE_SAMPLE_RATE,
  );
  const peakMagnitude = Math.max(
    ...calculateMagnitudes(
      [...source, ...tone],
      spectrum.noiseType === 'narrowband' ? [spectrum.centerHz] : frequenciesHz,
      CURVE_SAMPLE_RATE,
    ),
  );
  return calculateMagnitudes(
    [...source, ...tone, ...notch],
    frequenciesHz,
    CURVE_SAMPLE_RATE,
  ).map(magnitude =>
    clamp(20 * Math.log10(magnitude / peakMagnitude), MIN_LEVEL_DB, 0),
  );
}
