import { useEffect, useMemo } from 'react';
import { listSessions } from '../domain/insights/sessions';
import type { Session } from '../domain/schemas/session';
import { usePlayback } from './playback/usePlayback';
import { useAppData } from './useAppData';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Returns every session, including the running or paused one. */
export function useSessions(): Session[] {
  const sessions = useAppData(data => data.sessions);
  const activeSession = useAppData(data => data.activeSession);
  const { saveSessionCheckpoint } = usePlayback();
  const isVisible = useIsScreenVisible();

  // The last periodic checkpoint can be a minute old.
  useEffect(() => {
    if (isVisible) {
      saveSessionCheckpoint();
    }
  }, [isVisible, saveSessionCheckpoint]);

  return useMemo(
    () => listSessions({ sessions, activeSession }),
    [sessions, activeSession],
  );
}
