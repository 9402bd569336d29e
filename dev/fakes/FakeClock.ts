import type { Clock } from '../../src/services/deviceServices';
import { ListenerSet } from './ListenerSet';

/** A Friday evening. */
export const FAKE_NOW = '2027-01-08T20:00:00.000Z';

export class FakeClock implements Clock {
  private nowMs = Date.parse(FAKE_NOW);
  private readonly tickListeners = new ListenerSet();

  getNow() {
    return new Date(this.nowMs);
  }

  addTickListener(listener: () => void) {
    return this.tickListeners.add(listener);
  }

  setNow(dateTime: string) {
    this.nowMs = Date.parse(dateTime);
    this.tickListeners.emit();
  }

  advanceTime(durationSec: number) {
    this.nowMs += durationSec * 1000;
    this.tickListeners.emit();
  }
}
