import { calculateSum, convertDbToGain, createRange } from '../../utils/math';
import { calculateMagnitudes, type Filter } from './Filter';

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

const MIN_INTEGRATION_HZ = 15;
/** Fine enough to resolve the edges of the narrowband filter. */
const INTEGRATION_STEP_OCT = 1 / 64;

function calculateKWeights(frequenciesHz: readonly number[]): number[] {
  return calculateMagnitudes(
    K_WEIGHTING_FILTER,
    frequenciesHz,
    K_WEIGHTING_SAMPLE_RATE,
  );
}

/** Returns the centers of logarithmically spaced bins that end at `maxHz`. */
function createBinCentersHz(maxHz: number): number[] {
  const binCount = Math.floor(
    Math.log2(maxHz / MIN_INTEGRATION_HZ) / INTEGRATION_STEP_OCT,
  );
  return createRange(binCount).map(
    index => maxHz / 2 ** ((index + 0.5) * INTEGRATION_STEP_OCT),
  );
}

/** Returns the gain that brings white noise through `filter` to full-volume loudness. */
export function calculateNoiseLoudnessGain(
  filter: Filter,
  sampleRate: number,
): number {
  const nyquistHz = sampleRate / 2;
  const binCentersHz = createBinCentersHz(
    Math.min(nyquistHz, K_WEIGHTING_SAMPLE_RATE / 2),
  );
  const magnitudes = calculateMagnitudes(filter, binCentersHz, sampleRate);
  const weights = calculateKWeights(binCentersHz);
  const weightedBandwidthHz = calculateSum(
    binCentersHz.map((centerHz, index) => {
      const binWidthHz = centerHz * Math.LN2 * INTEGRATION_STEP_OCT;
      const gain = (magnitudes[index] ?? 0) * (weights[index] ?? 0);
      return gain ** 2 * binWidthHz;
    }),
  );
  const power = (WHITE_NOISE_POWER * weightedBandwidthHz) / nyquistHz;
  return TARGET_RMS / Math.sqrt(power);
}

/** Returns the gain that brings a unit sine at `frequencyHz` to full-volume loudness. */
export function calculateSineLoudnessGain(frequencyHz: number): number {
  const [weight = 1] = calculateKWeights([frequencyHz]);
  return (TARGET_RMS * Math.SQRT2) / weight;
}
