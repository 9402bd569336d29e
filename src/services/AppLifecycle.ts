import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isInForeground(): boolean;
  addChangeListener(listener: (isInForeground: boolean) => void): Unsubscribe;
}
