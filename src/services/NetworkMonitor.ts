import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  addChangeListener(listener: (isConnected: boolean) => void): Unsubscribe;
}
