import { addSeconds } from 'date-fns/addSeconds';
import { markPlanStepDone } from '../domain/planProgress';
import type { Session } from '../domain/schemas/session';
import type { StateContext } from './StateContext';

const MIN_SESSION_SEC = 5;

/** Keeps `sessions` ascending by `startedAt`, also after the phone's clock was set back. */
function insertSession(sessions: Session[], session: Session): Session[] {
  if (session.durationSec < MIN_SESSION_SEC) {
    return sessions;
  }
  let index = sessions.length;
  while ((sessions[index - 1]?.startedAt ?? '') > session.startedAt) {
    index -= 1;
  }
  return sessions.slice(0, index).concat(session, sessions.slice(index));
}

/** Saves the running session, so that a killed process loses only the time since this call. */
export function saveActiveSession(
  context: StateContext,
  session: Session,
): void {
  const { activeSession, plan } = context.store.getState();
  // The previous session is still stored as active if its final write failed.
  if (activeSession?.id !== session.id) {
    closeUnfinishedSession(context);
  }
  context.store.commitChanges({
    activeSession: session,
    plan: session.mode === 'sleep' ? markPlanStepDone(plan, 'sleep') : plan,
  });
}

/** Moves `session` to the history, unless it is shorter than `MIN_SESSION_SEC`. */
export function finishSession(
  { store }: StateContext,
  session: Session,
  endedAt: Date,
): void {
  store.commitChanges({
    activeSession: null,
    sessions: insertSession(store.getState().sessions, {
      ...session,
      endedAt: endedAt.toISOString(),
    }),
  });
}

/** Finishes the stored active session, if any, at its last saved duration. */
export function closeUnfinishedSession(context: StateContext): void {
  const { activeSession } = context.store.getState();
  if (activeSession) {
    const { startedAt, durationSec } = activeSession;
    finishSession(context, activeSession, addSeconds(startedAt, durationSec));
  }
}
