import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at the start of each minute while JavaScript timers run. */
  addTickListener(listener: () => void): Unsubscribe;
}
