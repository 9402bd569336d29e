import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import { calculateMean } from '../../utils/math';
import type { JournalDraft, JournalMetric } from '../schemas/journal';
import { hasClearDifference, MIN_GROUP_SIZE } from './compareRatings';

const MIN_RATING_COUNT = 2 * MIN_GROUP_SIZE;
const SIGNIFICANCE_LEVEL = 0.01;

/** Distress comes first: it can change while the loudness does not. */
export const INSIGHT_METRICS: readonly JournalMetric[] = [
  'distress',
  'loudness',
  'sleep',
  'stress',
  'mood',
];

export type Trend =
  | { kind: 'rising' | 'falling'; earlierMean: number; laterMean: number }
  | { kind: 'unclear' }
  | { kind: 'insufficient'; missingCount: number };

export interface RatingPoint {
  /** Days since the start of the range. */
  dayIndex: number;
  rating: number;
}

export interface RatingSeries {
  metric: JournalMetric;
  /** One point per entry that rates the metric. */
  points: RatingPoint[];
}

export interface MetricSummary extends RatingSeries {
  /** Null without points. */
  mean: number | null;
  trend: Trend;
}

/** `entries` are those of a range that begins on `startDate`. */
export function summarizeMetric(
  entries: readonly JournalDraft[],
  metric: JournalMetric,
  startDate: LocalDate,
): MetricSummary {
  const points: RatingPoint[] = [];
  for (const { date, [metric]: rating } of entries) {
    if (rating !== null) {
      points.push({ dayIndex: countDaysBetween(startDate, date), rating });
    }
  }
  const ratings = points.map(({ rating }) => rating);
  return {
    metric,
    points,
    mean: ratings.length > 0 ? calculateMean(ratings) : null,
    trend: calculateTrend(ratings),
  };
}

/** Compares the earlier half of `ratings` with the later half. */
export function calculateTrend(ratings: readonly number[]): Trend {
  const missingCount = MIN_RATING_COUNT - ratings.length;
  if (missingCount > 0) {
    return { kind: 'insufficient', missingCount };
  }
  const middleIndex = Math.floor(ratings.length / 2);
  const earlierRatings = ratings.slice(0, middleIndex);
  const laterRatings = ratings.slice(middleIndex);
  if (!hasClearDifference(earlierRatings, laterRatings, SIGNIFICANCE_LEVEL)) {
    return { kind: 'unclear' };
  }
  const earlierMean = calculateMean(earlierRatings);
  const laterMean = calculateMean(laterRatings);
  return {
    kind: laterMean > earlierMean ? 'rising' : 'falling',
    earlierMean,
    laterMean,
  };
}
