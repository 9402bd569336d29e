import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Returns whether the screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    useCallback(
      listener => appLifecycle.addChangeListener(listener),
      [appLifecycle],
    ),
    () => appLifecycle.isInForeground(),
  );
  return isFocused && isInForeground;
}
