import type {
  AudioNode,
  AudioNodeFactory,
  GainNode,
} from '../../services/AudioNodeFactory';

/** A corner of a piecewise-linear gain curve. */
interface GainPoint {
  timeSec: number;
  gain: number;
}

/** The gain is held this long before a new curve, so that no ramp starts in the past. */
const HOLD_SEC = 0.05;
/** Keeps the cancellation clear of the event that sets the current gain. */
const CANCEL_DELAY_SEC = 0.0001;

/** A gain stage whose ramps can be interrupted at any time without a step. */
export class Fader {
  readonly input: GainNode;
  /** Mirrors the scheduled curve, because parameter values are write-only. */
  private points: [GainPoint, ...GainPoint[]];

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    destination: AudioNode,
    initialGain: number,
  ) {
    this.input = nodeFactory.createGain();
    this.input.gain.value = initialGain;
    this.input.connect(destination);
    this.points = [{ timeSec: nodeFactory.currentTime, gain: initialGain }];
  }

  /** Returns the time at which the ramp ends. */
  rampTo(gain: number, durationSec: number): number {
    const timeSec = this.nodeFactory.currentTime + HOLD_SEC + durationSec;
    this.scheduleCurve([{ timeSec, gain }]);
    return timeSec;
  }

  /** Replaces the scheduled curve with ramps from the current gain through `points`. */
  scheduleCurve(points: readonly GainPoint[]): void {
    const param = this.input.gain;
    const nowSec = this.nodeFactory.currentTime;
    const hold = { timeSec: nowSec + HOLD_SEC, gain: this.getGain(nowSec) };
    // Canceling a running ramp restores its start value, so set the current gain first.
    param.setValueAtTime(hold.gain, nowSec);
    param.cancelScheduledValues(
      this.nodeFactory.currentTime + CANCEL_DELAY_SEC,
    );
    param.setValueAtTime(hold.gain, hold.timeSec);

    this.points = [hold];
    for (const { gain, timeSec: requestedTimeSec } of points) {
      const timeSec = Math.max(requestedTimeSec, hold.timeSec);
      param.linearRampToValueAtTime(gain, timeSec);
      this.points.push({ timeSec, gain });
    }
  }

  disconnect(): void {
    this.input.disconnect();
  }

  private getGain(timeSec: number): number {
    const [firstPoint, ...laterPoints] = this.points;
    if (timeSec <= firstPoint.timeSec) {
      return firstPoint.gain;
    }
    let start = firstPoint;
    for (const end of laterPoints) {
      if (timeSec < end.timeSec) {
        const fraction =
          (timeSec - start.timeSec) / (end.timeSec - start.timeSec);
        return start.gain + (end.gain - start.gain) * fraction;
      }
      start = end;
    }
    return start.gain;
  }
}
