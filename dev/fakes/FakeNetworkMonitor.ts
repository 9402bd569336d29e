import type { NetworkMonitor } from '../../src/services/deviceServices';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  private hasConnection = true;
  private readonly listeners = new ListenerSet<[boolean]>();

  async isConnected() {
    return this.hasConnection;
  }

  addChangeListener(listener: (isConnected: boolean) => void) {
    return this.listeners.add(listener);
  }

  setIsConnected(isConnected: boolean) {
    this.hasConnection = isConnected;
    this.listeners.emit(isConnected);
  }
}
