import type { LocalDate } from '../../utils/localDate';
import { createRange } from '../../utils/math';
import { getWakingDate, isLateNight } from '../dayPeriod';
import {
  PROGRAM_DAY_COUNTS,
  PROGRAM_IDS,
  type ProgramId,
  type ProgramProgress,
} from '../schemas/program';
import { calculateCurrentStreak, calculateLongestStreak } from './streak';

export interface ProgramDay {
  programId: ProgramId;
  /** Starts at 1. */
  dayNumber: number;
}

/** Only an `available` day can be completed. Every day can be read. */
export type DayStatus = 'done' | 'available' | 'tomorrow' | 'upcoming';

export function getDayNumbers(programId: ProgramId): number[] {
  return createRange(PROGRAM_DAY_COUNTS[programId]).map(index => index + 1);
}

/** Returns empty progress, starting `today`, for a program with no record. */
export function getProgramProgress(
  programs: readonly ProgramProgress[],
  programId: ProgramId,
  today: LocalDate,
): ProgramProgress {
  return (
    programs.find(progress => progress.programId === programId) ?? {
      programId,
      startedAt: today,
      completedDays: [],
      completedDates: [],
      currentStreak: 0,
      longestStreak: 0,
    }
  );
}

/** Returns null when the program is complete. */
export function getNextDayNumber({
  programId,
  completedDays,
}: ProgramProgress): number | null {
  return (
    getDayNumbers(programId).find(
      dayNumber => !completedDays.includes(dayNumber),
    ) ?? null
  );
}

/** Each program advances in order, by at most one day per calendar date. */
export function getDayStatus(
  progress: ProgramProgress,
  dayNumber: number,
  today: LocalDate,
): DayStatus {
  if (progress.completedDays.includes(dayNumber)) {
    return 'done';
  }
  if (dayNumber !== getNextDayNumber(progress)) {
    return 'upcoming';
  }
  return isDoneForToday(progress, today) ? 'tomorrow' : 'available';
}

export function isDoneForToday(
  { completedDates }: ProgramProgress,
  today: LocalDate,
): boolean {
  return completedDates.includes(today);
}

/** Before 04:00, a day can count for yesterday if this program has none on that date. */
export function canCountForYesterday(
  { completedDates }: ProgramProgress,
  now: Date,
): boolean {
  return isLateNight(now) && !completedDates.includes(getWakingDate(now));
}

/** Returns `progress` itself unless `dayNumber` is available on `date`. */
export function addCompletedDay(
  progress: ProgramProgress,
  dayNumber: number,
  date: LocalDate,
): ProgramProgress {
  if (getDayStatus(progress, dayNumber, date) !== 'available') {
    return progress;
  }
  const nextProgress = {
    ...progress,
    startedAt: date < progress.startedAt ? date : progress.startedAt,
    completedDays: [...progress.completedDays, dayNumber],
    completedDates: [...progress.completedDates, date].sort(),
  };
  return {
    ...nextProgress,
    currentStreak: calculateCurrentStreak([nextProgress], date),
    longestStreak: calculateLongestStreak([nextProgress]),
  };
}

function getLastActivityDate({
  startedAt,
  completedDates,
}: ProgramProgress): LocalDate {
  const lastCompletedDate = completedDates.at(-1) ?? startedAt;
  return lastCompletedDate > startedAt ? lastCompletedDate : startedAt;
}

/** Returns the started, unfinished programs, most recently used first. */
function getActivePrograms(
  programs: readonly ProgramProgress[],
): ProgramProgress[] {
  return programs
    .filter(progress => getNextDayNumber(progress) !== null)
    .sort((first, second) =>
      getLastActivityDate(second).localeCompare(getLastActivityDate(first)),
    );
}

/** Returns every program id, with the active programs first. */
export function sortProgramIds(
  programs: readonly ProgramProgress[],
): ProgramId[] {
  const activeIds = getActivePrograms(programs).map(
    ({ programId }) => programId,
  );
  return [...new Set([...activeIds, ...PROGRAM_IDS])];
}

/** Returns the next day of an active program, or null if none is available on `today`. */
export function getSuggestedProgramDay(
  programs: readonly ProgramProgress[],
  today: LocalDate,
): ProgramDay | null {
  for (const progress of getActivePrograms(programs)) {
    const dayNumber = getNextDayNumber(progress);
    if (dayNumber !== null && !isDoneForToday(progress, today)) {
      return { programId: progress.programId, dayNumber };
    }
  }
  return null;
}
