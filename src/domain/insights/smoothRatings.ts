import { calculateMean } from '../../utils/math';
import type { RatingPoint } from './journalTrends';

const MAX_BIN_COUNT = 90;
/** The standard deviation of the Gaussian kernel, as a fraction of the range. */
const BANDWIDTH_FRACTION = 1 / 24;
const MIN_BANDWIDTH_DAYS = 2;
const MAX_GAP_BANDWIDTHS = 4;

interface Bin extends RatingPoint {
  pointCount: number;
}

/** Averages neighboring points, so that the kernel's cost does not grow with the range. */
function createBins(points: readonly RatingPoint[], dayCount: number): Bin[] {
  const binWidthDays = Math.ceil(dayCount / MAX_BIN_COUNT);
  const pointsByBin: Record<number, RatingPoint[]> = {};
  for (const point of points) {
    (pointsByBin[Math.floor(point.dayIndex / binWidthDays)] ??= []).push(point);
  }
  return Object.values(pointsByBin).map(binPoints => ({
    dayIndex: calculateMean(binPoints.map(({ dayIndex }) => dayIndex)),
    rating: calculateMean(binPoints.map(({ rating }) => rating)),
    pointCount: binPoints.length,
  }));
}

function calculateKernelMean(
  bins: readonly Bin[],
  dayIndex: number,
  bandwidthDays: number,
): number {
  let weightSum = 0;
  let ratingSum = 0;
  for (const bin of bins) {
    const distance = (bin.dayIndex - dayIndex) / bandwidthDays;
    const weight = bin.pointCount * Math.exp(-(distance * distance) / 2);
    weightSum += weight;
    ratingSum += weight * bin.rating;
  }
  return ratingSum / weightSum;
}

/** Returns the segments of a smoothed line through `points`. A long gap between them starts a new segment. */
export function smoothRatings(
  points: readonly RatingPoint[],
  dayCount: number,
): RatingPoint[][] {
  const bandwidthDays = Math.max(
    dayCount * BANDWIDTH_FRACTION,
    MIN_BANDWIDTH_DAYS,
  );
  const bins = createBins(points, dayCount);
  const segments: RatingPoint[][] = [];
  let previousDayIndex = -Infinity;
  for (const { dayIndex } of bins) {
    if (dayIndex - previousDayIndex > MAX_GAP_BANDWIDTHS * bandwidthDays) {
      segments.push([]);
    }
    const rating = calculateKernelMean(bins, dayIndex, bandwidthDays);
    segments.at(-1)?.push({ dayIndex, rating });
    previousDayIndex = dayIndex;
  }
  return segments.filter(segment => segment.length > 1);
}
