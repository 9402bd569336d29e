import type { AppLifecycle } from '../../src/services/deviceServices';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly listeners = new ListenerSet<[boolean]>();

  isInForeground() {
    return this.isActive;
  }

  addChangeListener(listener: (isInForeground: boolean) => void) {
    return this.listeners.add(listener);
  }

  setIsInForeground(isInForeground: boolean) {
    this.isActive = isInForeground;
    this.listeners.emit(isInForeground);
  }
}
