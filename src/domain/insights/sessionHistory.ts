import type { LocalDate } from '../../utils/localDate';
import type { Session } from '../schemas/session';
import { calculateTotalDurationSec, type DailyListening } from './listening';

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
    const durationSec = calculateTotalDurationSec(daySessions);
    items.push({ type: 'day', date, durationSec });
    daySessions.forEach(session => items.push({ type: 'session', session }));
  });
  return items;
}
