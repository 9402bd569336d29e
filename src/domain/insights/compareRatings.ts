import getTQuantile from '@stdlib/stats-base-dists-t-quantile';
import { calculateMean, calculateSum } from '../../utils/math';

/** In rating points. A smaller difference is not reported, however certain it is. */
const MIN_DIFFERENCE = 1;
/** The variance of rounding to whole points. It keeps the test defined when all ratings are equal. */
const MIN_VARIANCE = 1 / 12;

/** The fewest ratings on each side of a comparison. */
export const MIN_GROUP_SIZE = 5;

function calculateVarianceOfMean(ratings: readonly number[]): number {
  const mean = calculateMean(ratings);
  const variance =
    calculateSum(ratings.map(rating => (rating - mean) ** 2)) /
    (ratings.length - 1);
  return Math.max(variance, MIN_VARIANCE) / ratings.length;
}

/**
 * Returns whether the means differ by at least `MIN_DIFFERENCE`, with a p-value
 * below `significanceLevel` in Welch's two-sided t-test.
 */
export function hasClearDifference(
  first: readonly number[],
  second: readonly number[],
  significanceLevel: number,
): boolean {
  // One division of integers is exact at the limit; 4.6 − 3.6 is below 1 in floating point.
  const difference =
    Math.abs(
      calculateSum(first) * second.length - calculateSum(second) * first.length,
    ) /
    (first.length * second.length);
  if (difference < MIN_DIFFERENCE) {
    return false;
  }
  const firstVariance = calculateVarianceOfMean(first);
  const secondVariance = calculateVarianceOfMean(second);
  const totalVariance = firstVariance + secondVariance;
  const degreesOfFreedom =
    totalVariance ** 2 /
    (firstVariance ** 2 / (first.length - 1) +
      secondVariance ** 2 / (second.length - 1));
  return (
    difference / Math.sqrt(totalVariance) >
    getTQuantile(1 - significanceLevel / 2, degreesOfFreedom)
  );
}
