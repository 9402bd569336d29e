import {
  calculateTrend,
  type Trend,
} from '../../src/domain/insights/journalTrends';
import { findPatterns, type Pattern } from '../../src/domain/insights/patterns';
import { JOURNAL_TAGS, MAX_RATING } from '../../src/domain/schemas/journal';
import { getTrailingRange, listDates } from '../../src/utils/dateRange';
import { clamp } from '../../src/utils/math';
import type { RandomSource } from '../../src/utils/random';
import { createTestEntry, createTestSession } from './historyFixtures';
import { sampleStandardNormal } from './simulatedListeners';

const MEAN_RATING = 5;
const STANDARD_DEVIATION = 1.5;
const DAY_TO_DAY_CORRELATION = 0.3;
const FACTOR_PROBABILITY = 0.25;

const RANGE = getTrailingRange('2027-01-08', 90);
const DAILY_SESSIONS = listDates(RANGE).map(date =>
  createTestSession(`${date}T12:00:00Z`, { date }),
);

/** Returns a function that draws each next day's rating, from a first-order autoregressive process. */
function createRatingSampler(random: RandomSource) {
  let deviation = sampleStandardNormal(random);
  return (meanOffset: number): number => {
    deviation =
      DAY_TO_DAY_CORRELATION * deviation +
      Math.sqrt(1 - DAY_TO_DAY_CORRELATION ** 2) * sampleStandardNormal(random);
    const rating = MEAN_RATING + meanOffset + STANDARD_DEVIATION * deviation;
    return clamp(Math.round(rating), 0, MAX_RATING);
  };
}

/** Returns the trend of ratings whose true mean moves by `change` halfway through. */
export function simulateTrend(
  random: RandomSource,
  entryCount: number,
  change: number,
): Trend {
  const sampleRating = createRatingSampler(random);
  return calculateTrend(
    Array.from({ length: entryCount }, (_, index) =>
      sampleRating(index < entryCount / 2 ? -change / 2 : change / 2),
    ),
  );
}

/**
 * Returns the patterns of 90 days. Each of the nine factors occurs on a random
 * quarter of them, and only poor sleep changes distress, by `poorSleepEffect`.
 */
export function simulatePatterns(
  random: RandomSource,
  poorSleepEffect: number,
): Pattern[] {
  const sampleRating = createRatingSampler(random);
  const sampleFactor = () => random() < FACTOR_PROBABILITY;
  const journal = DAILY_SESSIONS.map(({ date }) => {
    const hasPoorSleep = sampleFactor();
    return createTestEntry(date, {
      distress: sampleRating(hasPoorSleep ? poorSleepEffect : 0),
      sleep: hasPoorSleep ? 2 : 7,
      stress: sampleFactor() ? 8 : 3,
      tags: JOURNAL_TAGS.filter(sampleFactor),
    });
  });
  return findPatterns(journal, DAILY_SESSIONS.filter(sampleFactor), RANGE);
}
