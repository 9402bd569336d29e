import { millisecondsInDay } from 'date-fns/constants';
import type { LocalDate } from '../../utils/localDate';
import type { ProgramProgress } from '../schemas/program';

type StreakHistory = Pick<ProgramProgress, 'completedDates' | 'longestStreak'>;

/** A date-only string parses as UTC, so the result is independent of time zone and DST. */
function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

function collectEpochDays(programs: readonly StreakHistory[]): Set<number> {
  return new Set(
    programs.flatMap(({ completedDates }) => completedDates.map(toEpochDay)),
  );
}

function countConsecutiveDays(epochDays: Set<number>, lastDay: number): number {
  let dayCount = 0;
  while (epochDays.has(lastDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}

/** Counts consecutive dates with a day completed in any of `programs`; 0 once a date is missed. */
export function calculateCurrentStreak(
  programs: readonly StreakHistory[],
  today: LocalDate,
): number {
  const epochDays = collectEpochDays(programs);
  const currentDay = toEpochDay(today);
  // After westward travel, the last completed date can be the day after `today`.
  const lastDay = [currentDay + 1, currentDay, currentDay - 1].find(day =>
    epochDays.has(day),
  );
  return lastDay === undefined ? 0 : countConsecutiveDays(epochDays, lastDay);
}

/** Includes each stored `longestStreak`, since a backup may lack its dates. */
export function calculateLongestStreak(
  programs: readonly StreakHistory[],
): number {
  const epochDays = collectEpochDays(programs);
  const streakLengths = [...epochDays]
    .filter(day => !epochDays.has(day + 1))
    .map(lastDay => countConsecutiveDays(epochDays, lastDay));
  return Math.max(
    0,
    ...streakLengths,
    ...programs.map(({ longestStreak }) => longestStreak),
  );
}
