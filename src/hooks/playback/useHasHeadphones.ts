import { useEffect, useState } from 'react';
import { createErrorHandler } from '../../services/Logger';
import { useServices } from '../useServices';

/** Follows the output route. Returns null until the system has answered. */
export function useHasHeadphones(): boolean | null {
  const { appLifecycle, audioRoute, logger } = useServices();
  const [hasHeadphones, setHasHeadphones] = useState<boolean | null>(null);

  useEffect(() => {
    function readRoute() {
      audioRoute
        .hasHeadphones()
        .then(setHasHeadphones, createErrorHandler(logger, 'audioRoute.read'));
    }
    readRoute();
    const removeDeviceListener = audioRoute.addDeviceChangeListener(readRoute);
    // A suspended app receives no route events.
    const removeLifecycleListener = appLifecycle.addChangeListener(readRoute);
    return () => {
      removeDeviceListener();
      removeLifecycleListener();
    };
  }, [appLifecycle, audioRoute, logger]);

  return hasHeadphones;
}
