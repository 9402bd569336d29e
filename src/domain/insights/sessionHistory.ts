import { addMinutes } from 'date-fns/addMinutes';
import type { LocalDate } from '../../utils/localDate';
import type { Session } from '../schemas/session';
import {
  calculateTotalDurationSec,
  type DailyListening,
  isListeningSession,
} from './listening';

export type HistoryItem =
  ({ type: 'day' } & DailyListening) | { type: 'session'; session: Session };

/** Lists each date's total and then its sessions, newest first. */
export function listHistoryItems(sessions: readonly Session[]): HistoryItem[] {
  // After a change of time zone, the sessions of one date may not be adjacent.
  const sessionsByDate = new Map<LocalDate, Session[]>();
  for (const session of sessions.slice().reverse()) {
    const daySessions = sessionsByDate.get(session.date) ?? [];
    daySessions.push(session);
    sessionsByDate.set(session.date, daySessions);
  }

  const items: HistoryItem[] = [];
  sessionsByDate.forEach((daySessions, date) => {
    const durationSec = calculateTotalDurationSec(
      daySessions.filter(isListeningSession),
    );
    items.push({ type: 'day', date, durationSec });
    daySessions.forEach(session => items.push({ type: 'session', session }));
  });
  return items;
}

/** Returns a date whose local time of day is what the user's clock showed when `session` started. */
export function getStartTimeOfDay({ startedAt, utcOffsetMin }: Session): Date {
  if (utcOffsetMin === undefined) {
    return new Date(startedAt);
  }
  const clockTime = addMinutes(startedAt, utcOffsetMin);
  // On its own date, the time might fall in the hour that DST skips in the current time zone.
  return new Date(
    2000,
    0,
    1,
    clockTime.getUTCHours(),
    clockTime.getUTCMinutes(),
  );
}
