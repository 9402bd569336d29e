import type { AudioOutput } from '../../src/services/AudioOutput';
import type { FakeClock } from '../fakes/FakeClock';
import { flushMicrotasks } from '../fakes/flushMicrotasks';
import { FakeAudioContext } from './FakeAudioContext';

const ROUNDING_TOLERANCE_SEC = 1e-9;

export class FakeAudioOutput implements AudioOutput {
  /** Applies to contexts that are created afterward. */
  sampleRate = 48_000;
  /** While false, audio fails to start. */
  isAvailable = true;
  /** The duration of every music file. Null makes every file unplayable. */
  musicDurationSec: number | null = 180;
  readonly contexts: FakeAudioContext[] = [];

  constructor(private readonly clock: FakeClock) {}

  createContext() {
    const context = new FakeAudioContext(this);
    this.contexts.push(context);
    return context;
  }

  async readMusicDurationSec(_path: string) {
    return this.musicDurationSec;
  }

  /**
   * Lets pending starts and stops settle, then advances the audio clock and the
   * wall clock together, emitting audio events in order. It runs no JavaScript timer.
   */
  async advanceTime(durationSec: number) {
    let remainingSec = durationSec;
    for (;;) {
      await flushMicrotasks();
      const context = this.getRunningContext();
      const event = context?.findNextEvent(
        context.currentTime + remainingSec + ROUNDING_TOLERANCE_SEC,
      );
      if (!context || !event) {
        break;
      }
      const stepSec = Math.max(event.timeSec - context.currentTime, 0);
      remainingSec -= stepSec;
      this.advanceClocks(stepSec);
      event.emit();
    }
    this.advanceClocks(Math.max(remainingSec, 0));
    await flushMicrotasks();
  }

  /** Stops the stream without an event, as a crash of the system's audio server does. */
  failStream() {
    const context = this.contexts.at(-1);
    if (context && context.state !== 'closed') {
      context.state = 'failed';
    }
  }

  /**
   * Sums the gains of all paths from a playing source to the output. Filters
   * are ignored, so compare it only with 0 or with another level of the same sound.
   */
  getOutputGain() {
    return this.getRunningContext()?.getOutputGain() ?? 0;
  }

  isRunning() {
    return this.getRunningContext() !== undefined;
  }

  countConnectedNodes() {
    return this.contexts.flatMap(context => context.getConnectedNodes()).length;
  }

  private getRunningContext() {
    return this.contexts.find(context => context.isRunning());
  }

  private advanceClocks(durationSec: number) {
    const context = this.getRunningContext();
    if (context) {
      context.currentTime += durationSec;
    }
    this.clock.advanceTime(durationSec);
  }
}
