import {
  type DateRange,
  getWeekRange,
  isDateInRange,
  listDates,
} from '../../utils/dateRange';
import { addLocalDays, type LocalDate } from '../../utils/localDate';
import { calculateSum } from '../../utils/math';
import { findSuffixIndex } from '../../utils/sortedRecords';
import type { Session } from '../schemas/session';
import type { NoiseType } from '../schemas/sound';

export interface DailyListening {
  date: LocalDate;
  durationSec: number;
}

/** Reads only the end of `sessions`, which must be ascending by `startedAt`. */
export function getSessionsInRange(
  sessions: readonly Session[],
  range: DateRange,
): Session[] {
  // `date` can step back after a change of time zone, so the scan stops on
  // `startedAt`, whose UTC date is at most one day before `date`.
  const earliestUtcDate = addLocalDays(range.startDate, -1);
  const startIndex = findSuffixIndex(
    sessions,
    ({ startedAt }) => startedAt >= earliestUtcDate,
  );
  return sessions
    .slice(startIndex)
    .filter(({ date }) => isDateInRange(date, range));
}

export function calculateTotalDurationSec(
  records: readonly { durationSec: number }[],
): number {
  return calculateSum(records.map(({ durationSec }) => durationSec));
}

/** Sums the sessions that started in the week of `today`, from Monday 00:00. */
export function calculateWeeklyListeningSec(
  sessions: readonly Session[],
  today: LocalDate,
): number {
  return calculateTotalDurationSec(
    getSessionsInRange(sessions, getWeekRange(today)),
  );
}

/** A session that crosses midnight counts on the date when it started. */
export function calculateDailyListening(
  sessions: readonly Session[],
  range: DateRange,
): DailyListening[] {
  const sessionsInRange = getSessionsInRange(sessions, range);
  return listDates(range).map(date => ({
    date,
    durationSec: calculateTotalDurationSec(
      sessionsInRange.filter(session => session.date === date),
    ),
  }));
}

/** Returns the noise type with the highest total duration. The one played last wins a tie. */
export function getMostUsedNoiseType(
  sessions: readonly Session[],
): NoiseType | null {
  const totalsSec: Partial<Record<NoiseType, number>> = {};
  let mostUsedType: NoiseType | null = null;
  let highestTotalSec = 0;
  for (const { noiseType, durationSec } of sessions) {
    if (noiseType === null) {
      continue;
    }
    const totalSec = (totalsSec[noiseType] ?? 0) + durationSec;
    totalsSec[noiseType] = totalSec;
    if (totalSec >= highestTotalSec) {
      mostUsedType = noiseType;
      highestTotalSec = totalSec;
    }
  }
  return mostUsedType;
}
