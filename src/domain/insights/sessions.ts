import { addSeconds } from 'date-fns/addSeconds';
import { insertSortedRecord } from '../../utils/sortedRecords';
import type { AppData } from '../schemas/appData';
import type { Session } from '../schemas/session';

const MIN_SESSION_SEC = 5;

/**
 * Adds `session` as finished, unless it is shorter than `MIN_SESSION_SEC`. It ends
 * no earlier than its duration allows, even if the clock was set back before `endedAt`.
 */
export function addFinishedSession(
  sessions: Session[],
  session: Session,
  endedAt?: Date,
): Session[] {
  if (session.durationSec < MIN_SESSION_SEC) {
    return sessions;
  }
  const earliestEnd = addSeconds(session.startedAt, session.durationSec);
  const end = endedAt && endedAt > earliestEnd ? endedAt : earliestEnd;
  return insertSortedRecord(
    sessions,
    { ...session, endedAt: end.toISOString() },
    'startedAt',
  );
}

/** Lists every session, including the running or paused one as of its last checkpoint. */
export function listSessions({
  sessions,
  activeSession,
}: Pick<AppData, 'sessions' | 'activeSession'>): Session[] {
  return activeSession ? addFinishedSession(sessions, activeSession) : sessions;
}
