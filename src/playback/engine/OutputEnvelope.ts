import type {
  AudioNode,
  AudioNodeFactory,
} from '../../services/AudioNodeFactory';
import { clamp } from '../../utils/math';
import type { PlaybackSource } from '../PlaybackState';
import { Fader } from './Fader';

const FADE_OUT_SEC = 0.2;
/** None is shorter than `FADE_OUT_SEC`, so a start that overlaps a stop never overshoots. */
const FADE_IN_SEC = { noise: 2, tone: 0.2, music: 0.3 };
const TIMER_FADE_SEC = 60;
/** Time to regain the full level after ducking, or after a fading timer is extended. */
const RECOVERY_SEC = 2;
const DUCKED_GAIN = 0.3;

function getTimerGain(remainingSec: number | null): number {
  return remainingSec === null ? 1 : clamp(remainingSec / TIMER_FADE_SEC, 0, 1);
}

/**
 * The last stage before the output. It holds `initialGain` until `fadeIn`, and
 * neither of its gains ever exceeds 1.
 *
 *     input ─► timerFader ─► transitionFader ─► destination
 */
export class OutputEnvelope {
  readonly input: AudioNode;
  private readonly transitionFader: Fader;
  private readonly timerFader: Fader;

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    remainingSec: number | null,
    initialGain = 0,
  ) {
    this.transitionFader = new Fader(
      nodeFactory,
      nodeFactory.destination,
      initialGain,
    );
    this.timerFader = new Fader(
      nodeFactory,
      this.transitionFader.input,
      getTimerGain(remainingSec),
    );
    this.input = this.timerFader.input;
    this.scheduleTimerFade(remainingSec);
  }

  /** Call it after building the graph, whose cost would otherwise shorten the fade. */
  fadeIn(sourceKind: PlaybackSource['kind']): void {
    this.transitionFader.rampTo(1, FADE_IN_SEC[sourceKind]);
  }

  /** Fades linearly over the last `TIMER_FADE_SEC` of `remainingSec`. Null removes the fade. */
  scheduleTimerFade(remainingSec: number | null): void {
    if (remainingSec === null) {
      this.timerFader.rampTo(1, RECOVERY_SEC);
      return;
    }
    const nowSec = this.nodeFactory.currentTime;
    const cornerOffsetsSec = [
      RECOVERY_SEC,
      remainingSec - TIMER_FADE_SEC,
    ].filter(
      offsetSec => offsetSec >= RECOVERY_SEC && offsetSec < remainingSec,
    );
    this.timerFader.scheduleCurve(
      [...cornerOffsetsSec, remainingSec].map(offsetSec => ({
        timeSec: nowSec + offsetSec,
        gain: getTimerGain(remainingSec - offsetSec),
      })),
    );
  }

  setDucked(isDucked: boolean): void {
    if (isDucked) {
      this.transitionFader.rampTo(DUCKED_GAIN, FADE_OUT_SEC);
    } else {
      this.transitionFader.rampTo(1, RECOVERY_SEC);
    }
  }

  /** Returns the time at which the output is silent. */
  fadeOut(): number {
    return this.transitionFader.rampTo(0, FADE_OUT_SEC);
  }

  disconnect(): void {
    this.transitionFader.disconnect();
    this.timerFader.disconnect();
  }
}
