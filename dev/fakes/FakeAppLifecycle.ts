import type { AppLifecycle } from '../../src/services/deviceServices';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private isVisible = true;
  private readonly listeners = new ListenerSet<[boolean]>();
  private hasSystemSheet = false;
  private readonly activeListeners = new ListenerSet();

  isInForeground() {
    return this.isVisible;
  }

  addChangeListener(listener: (isInForeground: boolean) => void) {
    return this.listeners.add(listener);
  }

  isActive() {
    return this.isVisible && !this.hasSystemSheet;
  }

  addActiveListener(listener: () => void) {
    return this.activeListeners.add(listener);
  }

  /** Covers or uncovers the app, as the purchase sheet does on iOS. */
  setHasSystemSheet(hasSystemSheet: boolean) {
    this.hasSystemSheet = hasSystemSheet;
    this.activeListeners.emit();
  }

  setIsInForeground(isInForeground: boolean) {
    this.isVisible = isInForeground;
    this.listeners.emit(isInForeground);
    this.activeListeners.emit();
  }
}
