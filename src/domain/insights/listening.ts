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
import { type AmbienceId, NOISE_TYPES, type NoiseType } from '../schemas/sound';

/** What listening time is credited to: a sound's noise or, if that is silent, its loudest ambience. */
export type SoundKind = NoiseType | AmbienceId;

export interface DailyListening {
  date: LocalDate;
  durationSec: number;
}

export function isNoiseType(soundKind: SoundKind): soundKind is NoiseType {
  return NOISE_TYPES.some(noiseType => noiseType === soundKind);
}

/** Test tones are not listening time. */
export function isListeningSession({ mode }: Session): boolean {
  return mode !== 'tune';
}

/** Reads only the end of `sessions`, which must be ascending by `startedAt`. */
export function getListeningSessions(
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
    .filter(
      session =>
        isListeningSession(session) && isDateInRange(session.date, range),
    );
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
    getListeningSessions(sessions, getWeekRange(today)),
  );
}

/** A session that crosses midnight counts on the date when it started. */
export function calculateDailyListening(
  sessions: readonly Session[],
  range: DateRange,
): DailyListening[] {
  const sessionsInRange = getListeningSessions(sessions, range);
  return listDates(range).map(date => ({
    date,
    durationSec: calculateTotalDurationSec(
      sessionsInRange.filter(session => session.date === date),
    ),
  }));
}

/** Returns the sound with the highest total of its own time. The one played last wins a tie. */
export function getMostUsedSound(
  sessions: readonly Session[],
): SoundKind | null {
  const totalsSec = new Map<SoundKind, number>();
  let mostUsedSound: SoundKind | null = null;
  let highestTotalSec = 0;

  function addUsage(
    usage: Pick<Session, 'noiseType' | 'ambience' | 'durationSec'>,
  ) {
    const soundKind = usage.noiseType ?? usage.ambience;
    if (soundKind === undefined) {
      return;
    }
    const totalSec = (totalsSec.get(soundKind) ?? 0) + usage.durationSec;
    totalsSec.set(soundKind, totalSec);
    if (totalSec >= highestTotalSec) {
      mostUsedSound = soundKind;
      highestTotalSec = totalSec;
    }
  }

  sessions.forEach(session => (session.sounds ?? [session]).forEach(addUsage));
  return mostUsedSound;
}
