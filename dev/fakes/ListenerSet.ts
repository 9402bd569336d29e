import type { Unsubscribe } from '../../src/services/deviceServices';

export class ListenerSet<Args extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Args) => void>();

  add(listener: (...args: Args) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(...args: Args): void {
    [...this.listeners].forEach(listener => listener(...args));
  }
}
