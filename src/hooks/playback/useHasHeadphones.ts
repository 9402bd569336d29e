import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

/** Follows the output route. Returns null until the system has answered. */
export function useHasHeadphones(): boolean | null {
  const { appLifecycle, audioRoute } = useServices();
  const [hasHeadphones, setHasHeadphones] = useState<boolean | null>(null);

  useEffect(() => {
    async function readRoute() {
      setHasHeadphones(await audioRoute.hasHeadphones());
    }
    readRoute();
    const removeDeviceListener = audioRoute.addDeviceChangeListener(readRoute);
    // A suspended app receives no route events.
    const removeLifecycleListener = appLifecycle.addChangeListener(readRoute);
    return () => {
      removeDeviceListener();
      removeLifecycleListener();
    };
  }, [appLifecycle, audioRoute]);

  return hasHeadphones;
}
