import type { AppState, AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../services/deviceServices';

/** iOS reports `inactive` while a system sheet covers the app, which is still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createAppLifecycle(
  appState: Pick<AppState, 'currentState' | 'addEventListener'>,
): AppLifecycle {
  return {
    isInForeground: () => isForegroundStatus(appState.currentState),
    addChangeListener(listener) {
      let wasInForeground = isForegroundStatus(appState.currentState);
      const subscription = appState.addEventListener('change', status => {
        const isInForeground = isForegroundStatus(status);
        if (isInForeground !== wasInForeground) {
          wasInForeground = isInForeground;
          listener(isInForeground);
        }
      });
      return () => subscription.remove();
    },
    isActive: () => appState.currentState === 'active',
    addActiveListener(listener) {
      const subscription = appState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
