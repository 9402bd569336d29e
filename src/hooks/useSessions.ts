import { useMemo } from 'react';
import { listSessions } from '../domain/insights/sessions';
import type { Session } from '../domain/schemas/session';
import { useAppData } from './useAppData';

/** Returns every session, including the running or paused one. */
export function useSessions(): Session[] {
  const sessions = useAppData(data => data.sessions);
  const activeSession = useAppData(data => data.activeSession);
  return useMemo(
    () => listSessions({ sessions, activeSession }),
    [sessions, activeSession],
  );
}
