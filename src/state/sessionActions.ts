import { addFinishedSession, listSessions } from '../domain/insights/sessions';
import { markPlanStepDone } from '../domain/intake/plan';
import type { Session } from '../domain/schemas/session';
import type { StateContext } from './StateContext';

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
  const { sessions } = context.store.getState();
  context.store.commitChanges({
    activeSession: null,
    sessions: addFinishedSession(sessions, session, endedAt),
  });
}

/** Finishes the stored active session, if any, at its last saved duration. */
export function closeUnfinishedSession({ store }: StateContext): void {
  const data = store.getState();
  if (data.activeSession) {
    store.commitChanges({ activeSession: null, sessions: listSessions(data) });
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
