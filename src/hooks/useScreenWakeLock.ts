import { useEffect } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while `isEnabled`. The lock is not counted, so use one at a time. */
export function useScreenWakeLock(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [isEnabled, screenWakeLock]);
}
