import {
  type DateRange,
  getTrailingRange,
  isDateInRange,
} from '../../utils/dateRange';
import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import { calculateMean, createRange } from '../../utils/math';
import { findDateIndex } from '../journal/journal';
import {
  JOURNAL_METRICS,
  type JournalEntry,
  type JournalMetric,
} from '../schemas/journal';

export const TREND_DAY_COUNT = 30;
const MIN_TREND_ENTRY_COUNT = 4;
/** A smaller difference between the two means, in rating points, counts as steady. */
const MIN_TREND_CHANGE = 0.5;

/** Compares the earlier half of the entries with the later half. */
export interface Trend {
  direction: 'rising' | 'falling' | 'steady';
  earlierMean: number;
  laterMean: number;
}

export interface MetricSummary {
  metric: JournalMetric;
  /** One value per day of the range; null for a day without an entry. */
  dailyRatings: (number | null)[];
  mean: number;
  /** Null below `MIN_TREND_ENTRY_COUNT` entries. */
  trend: Trend | null;
}

export interface JournalSummary {
  range: DateRange;
  entryCount: number;
  /** Empty when `entryCount` is 0. */
  metrics: MetricSummary[];
}

/** Summarizes the `TREND_DAY_COUNT` days that end on `today`. */
export function summarizeJournal(
  journal: readonly JournalEntry[],
  today: LocalDate,
): JournalSummary {
  const range = getTrailingRange(today, TREND_DAY_COUNT);
  const entries = journal
    .slice(findDateIndex(journal, range.startDate))
    .filter(({ date }) => isDateInRange(date, range));
  const entriesByDayIndex = new Map(
    entries.map(entry => [
      countDaysBetween(range.startDate, entry.date),
      entry,
    ]),
  );

  function summarizeMetric(metric: JournalMetric): MetricSummary {
    const ratings = entries.map(entry => entry[metric]);
    return {
      metric,
      dailyRatings: createRange(TREND_DAY_COUNT).map(
        dayIndex => entriesByDayIndex.get(dayIndex)?.[metric] ?? null,
      ),
      mean: calculateMean(ratings),
      trend: calculateTrend(ratings),
    };
  }

  return {
    range,
    entryCount: entries.length,
    metrics: entries.length > 0 ? JOURNAL_METRICS.map(summarizeMetric) : [],
  };
}

function calculateTrend(ratings: readonly number[]): Trend | null {
  if (ratings.length < MIN_TREND_ENTRY_COUNT) {
    return null;
  }
  const middleIndex = Math.floor(ratings.length / 2);
  const earlierMean = calculateMean(ratings.slice(0, middleIndex));
  const laterMean = calculateMean(ratings.slice(middleIndex));
  return {
    direction: getDirection(laterMean - earlierMean),
    earlierMean,
    laterMean,
  };
}

function getDirection(change: number): Trend['direction'] {
  if (Math.abs(change) < MIN_TREND_CHANGE) {
    return 'steady';
  }
  return change > 0 ? 'rising' : 'falling';
}
