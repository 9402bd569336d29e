import type { AudioParam } from '../../src/services/AudioNodeFactory';
import type { CallLog } from './CallLog';

type ParamEvent = { timeSec: number; value: number } & (
  { type: 'set' | 'linearRamp' } | { type: 'target'; timeConstantSec: number }
);

/** Evaluates automation as the Web Audio standard defines it. */
export class FakeAudioParam implements AudioParam {
  isModulated = false;
  /** Ascending by `timeSec`. */
  private events: ParamEvent[] = [];

  constructor(
    private readonly callLog: CallLog,
    private readonly defaultValue: number,
  ) {}

  set value(value: number) {
    this.setValueAtTime(value, this.callLog.getTimeSec());
  }

  setValueAtTime(value: number, timeSec: number) {
    this.callLog.recordCall(this, 'setValueAtTime', [value, timeSec]);
    this.addEvent({ type: 'set', value, timeSec });
  }

  linearRampToValueAtTime(value: number, timeSec: number) {
    this.callLog.recordCall(this, 'linearRampToValueAtTime', [value, timeSec]);
    this.addEvent({ type: 'linearRamp', value, timeSec });
  }

  setTargetAtTime(value: number, timeSec: number, timeConstantSec: number) {
    this.callLog.recordCall(this, 'setTargetAtTime', [
      value,
      timeSec,
      timeConstantSec,
    ]);
    this.addEvent({ type: 'target', value, timeSec, timeConstantSec });
  }

  cancelScheduledValues(timeSec: number) {
    this.callLog.recordCall(this, 'cancelScheduledValues', [timeSec]);
    this.events = this.events.filter(event => event.timeSec < timeSec);
  }

  getCurrentValue(): number {
    const nowSec = this.callLog.getTimeSec();
    let value = this.defaultValue;
    let previousTimeSec = 0;
    for (const [index, event] of this.events.entries()) {
      if (event.timeSec > nowSec) {
        const fraction =
          (nowSec - previousTimeSec) / (event.timeSec - previousTimeSec);
        return event.type === 'linearRamp'
          ? value + (event.value - value) * fraction
          : value;
      }
      if (event.type === 'target') {
        const endSec = Math.min(
          this.events[index + 1]?.timeSec ?? nowSec,
          nowSec,
        );
        const decay = Math.exp(
          (event.timeSec - endSec) / event.timeConstantSec,
        );
        value = event.value + (value - event.value) * decay;
      } else {
        value = event.value;
      }
      previousTimeSec = event.timeSec;
    }
    return value;
  }

  private addEvent(event: ParamEvent) {
    const index = this.events.findLastIndex(
      ({ timeSec }) => timeSec <= event.timeSec,
    );
    this.events.splice(index + 1, 0, event);
  }
}
