import { calculateSum, createRange } from '../../utils/math';
import {
  convertPositionToFrequency,
  FREQUENCY_RANGE_OCT,
  MAX_FREQUENCY_HZ,
} from './frequency';

const BINS_PER_OCTAVE = 48;
/** The probability that an answer is wrong however easy the comparison is. */
const LAPSE_PROBABILITY = 0.05;
/** The scale of the logistic curve that models a judgment error of 0.25 octave. */
const JUDGMENT_SCALE_OCT = 0.147;

/** The probability of each pitch being the user's, ascending by frequency. */
export type PitchDistribution = { frequencyHz: number; probability: number }[];

export function createUniformDistribution(): PitchDistribution {
  const binCount = FREQUENCY_RANGE_OCT * BINS_PER_OCTAVE + 1;
  return createRange(binCount).map(index => ({
    frequencyHz: convertPositionToFrequency(index / (binCount - 1)),
    probability: 1 / binCount,
  }));
}

/**
 * Applies Bayes' rule for the answer that `chosenHz` is closer than `rejectedHz`.
 * No pitch is ever ruled out, so later answers can outweigh a wrong one.
 */
export function applyComparison(
  distribution: PitchDistribution,
  chosenHz: number,
  rejectedHz: number,
): PitchDistribution {
  const midpointHz = Math.sqrt(chosenHz * rejectedHz);
  const direction = Math.sign(chosenHz - rejectedHz);
  const weightedBins = distribution.map(({ frequencyHz, probability }) => {
    const marginOct = direction * Math.log2(frequencyHz / midpointHz);
    const agreement = 1 / (1 + Math.exp(-marginOct / JUDGMENT_SCALE_OCT));
    const likelihood =
      LAPSE_PROBABILITY + (1 - 2 * LAPSE_PROBABILITY) * agreement;
    return { frequencyHz, weight: probability * likelihood };
  });
  const totalWeight = calculateSum(weightedBins.map(({ weight }) => weight));
  return weightedBins.map(({ frequencyHz, weight }) => ({
    frequencyHz,
    probability: weight / totalWeight,
  }));
}

/** Returns the frequency below which `quantile` of the probability lies. */
export function getQuantileHz(
  distribution: PitchDistribution,
  quantile: number,
): number {
  let cumulativeProbability = 0;
  for (const { frequencyHz, probability } of distribution) {
    cumulativeProbability += probability;
    if (cumulativeProbability >= quantile) {
      return frequencyHz;
    }
  }
  return MAX_FREQUENCY_HZ;
}
