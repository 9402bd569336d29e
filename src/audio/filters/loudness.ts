import { calculateSum, convertDbToGain } from '../../utils/math';
import { calculateMagnitudes, type Filter } from './Filter';
import { createPowerSpectrum, type PowerSpectrum } from './PowerSpectrum';

const FULL_VOLUME_LUFS = -20;

// The K-weighting filter and loudness offset of ITU-R BS.1770.
const K_WEIGHTING_SAMPLE_RATE = 48_000;
const K_WEIGHTING_FILTER: Filter = [
  {
    b0: 1.53512485958697,
    b1: -2.69169618940638,
    b2: 1.19839281085285,
    a1: -1.69065929318241,
    a2: 0.73248077421585,
  },
  { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 },
];
const LOUDNESS_OFFSET_DB = -0.691;

/** The K-weighted RMS of each of two channels that together reach FULL_VOLUME_LUFS. */
const TARGET_RMS =
  convertDbToGain(FULL_VOLUME_LUFS - LOUDNESS_OFFSET_DB) / Math.SQRT2;

/** The variance of a uniform distribution on [−1, 1]. */
const WHITE_NOISE_POWER = 1 / 3;

/** Fine enough to resolve the edges of the narrowband filter. */
const NOISE_BIN_WIDTH_OCT = 1 / 64;

function calculateKWeights(frequenciesHz: readonly number[]): number[] {
  return calculateMagnitudes(
    K_WEIGHTING_FILTER,
    frequenciesHz,
    K_WEIGHTING_SAMPLE_RATE,
  );
}

/** Returns the K-weighted power of a signal with `spectrum` after `filter`. */
export function calculateWeightedPower(
  spectrum: PowerSpectrum,
  filter: Filter,
  sampleRate: number,
): number {
  const bins = spectrum.filter(bin => bin.frequencyHz < sampleRate / 2);
  const frequenciesHz = bins.map(bin => bin.frequencyHz);
  const magnitudes = calculateMagnitudes(filter, frequenciesHz, sampleRate);
  const weights = calculateKWeights(frequenciesHz);
  return calculateSum(
    bins.map(
      ({ power }, index) =>
        power * ((magnitudes[index] ?? 0) * (weights[index] ?? 0)) ** 2,
    ),
  );
}

/** Returns the gain that brings white noise through `filter` to full-volume loudness. */
export function calculateNoiseLoudnessGain(
  filter: Filter,
  sampleRate: number,
  binWidthOct = NOISE_BIN_WIDTH_OCT,
): number {
  const nyquistHz = sampleRate / 2;
  const spectrum = createPowerSpectrum(
    () => WHITE_NOISE_POWER / nyquistHz,
    Math.min(nyquistHz, K_WEIGHTING_SAMPLE_RATE / 2),
    binWidthOct,
  );
  return (
    TARGET_RMS / Math.sqrt(calculateWeightedPower(spectrum, filter, sampleRate))
  );
}

/** Returns the gain that brings a unit sine at `frequencyHz` to full-volume loudness. */
export function calculateSineLoudnessGain(frequencyHz: number): number {
  const [weight = 1] = calculateKWeights([frequencyHz]);
  return (TARGET_RMS * Math.SQRT2) / weight;
}
