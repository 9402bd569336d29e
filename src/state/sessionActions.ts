import { addSeconds } from 'date-fns/addSeconds';
import { markPlanStepDone } from '../domain/intake/plan';
import type { Session } from '../domain/schemas/session';
import { insertSortedRecord } from '../utils/sortedRecords';
import type { StateContext } from './StateContext';

const MIN_SESSION_SEC = 5;

/** Saves the running session, so that a killed process loses only the time since this call. */
export function saveActiveSession(
  context: StateContext,
  session: Session,
): void {
  closePreviousSession(context, session);
  const { plan } = context.store.getState();
  context.store.commitChanges({
    activeSession: session,
    plan: session.mode === 'sleep' ? markPlanStepDone(plan, 'sleep') : plan,
  });
}

export function finishSession(
  context: StateContext,
  session: Session,
  endedAt: Date,
): void {
  closePreviousSession(context, session);
  moveSessionToHistory(context, session, endedAt);
}

/** Finishes the stored active session, if any, at its last saved duration. */
export function closeUnfinishedSession(context: StateContext): void {
  const { activeSession } = context.store.getState();
  if (activeSession) {
    const endedAt = addSeconds(
      activeSession.startedAt,
      activeSession.durationSec,
    );
    moveSessionToHistory(context, activeSession, endedAt);
  }
}

/** The session before `currentSession` is still stored as active if its final write failed. */
function closePreviousSession(
  context: StateContext,
  currentSession: Session,
): void {
  if (context.store.getState().activeSession?.id !== currentSession.id) {
    closeUnfinishedSession(context);
  }
}

/** Discards a session that is shorter than `MIN_SESSION_SEC`. */
function moveSessionToHistory(
  { store }: StateContext,
  session: Session,
  endedAt: Date,
): void {
  const { sessions } = store.getState();
  const finishedSession = { ...session, endedAt: endedAt.toISOString() };
  store.commitChanges({
    activeSession: null,
    sessions:
      session.durationSec < MIN_SESSION_SEC
        ? sessions
        : insertSortedRecord(sessions, finishedSession, 'startedAt'),
  });
}
