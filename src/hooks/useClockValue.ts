import { useCallback, useSyncExternalStore } from 'react';
import { type LocalDate, toLocalDate } from '../utils/localDate';
import { useServices } from './useServices';

/** Derives a value from the current time, again each minute and on foreground. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const { appLifecycle, clock } = useServices();
  const subscribeToTime = useCallback(
    (listener: () => void) => {
      const removeTickListener = clock.addTickListener(listener);
      const removeLifecycleListener = appLifecycle.addChangeListener(listener);
      return () => {
        removeTickListener();
        removeLifecycleListener();
      };
    },
    [appLifecycle, clock],
  );
  return useSyncExternalStore(subscribeToTime, () =>
    selectValue(clock.getNow()),
  );
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
