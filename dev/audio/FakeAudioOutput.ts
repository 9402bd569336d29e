import type { AudioOutput } from '../../src/services/AudioOutput';
import { sortByField } from '../../src/utils/sortedRecords';
import type { FakeClock } from '../fakes/FakeClock';
import { flushMicrotasks } from '../fakes/flushMicrotasks';
import { FakeAudioContext } from './FakeAudioContext';

const ROUNDING_TOLERANCE_SEC = 1e-9;

interface PendingEvent {
  remainingSec: number;
  emit(): void;
}

export class FakeAudioOutput implements AudioOutput {
  /** Applies to contexts that are created afterward. */
  sampleRate = 48_000;
  /** While false, audio fails to start. */
  isAvailable = true;
  /** The duration of every music file. Null makes every file unplayable. */
  musicDurationSec: number | null = 180;
  /** Overrides `musicDurationSec` for single files. */
  readonly musicDurationsByPath = new Map<string, number | null>();
  readonly contexts: FakeAudioContext[] = [];
  private readonly pendingDelays = new Set<PendingEvent>();

  constructor(private readonly clock: FakeClock) {}

  createContext() {
    const context = new FakeAudioContext(this);
    this.contexts.push(context);
    return context;
  }

  async readMusicDurationSec(path: string) {
    const durationSec = this.musicDurationsByPath.get(path);
    return durationSec === undefined ? this.musicDurationSec : durationSec;
  }

  waitForDelay(delaySec: number) {
    return new Promise<void>(resolve => {
      this.pendingDelays.add({ remainingSec: delaySec, emit: resolve });
    });
  }

  /**
   * Lets pending starts and stops settle, then advances the audio clock and the
   * wall clock together, emitting audio events and ending delays in order. It runs no JavaScript timer.
   */
  async advanceTime(durationSec: number) {
    let remainingSec = durationSec;
    for (;;) {
      await flushMicrotasks();
      const event = this.findNextEvent(remainingSec + ROUNDING_TOLERANCE_SEC);
      if (!event) {
        break;
      }
      const stepSec = Math.max(event.remainingSec, 0);
      remainingSec -= stepSec;
      this.advanceClocks(stepSec);
      this.pendingDelays.delete(event);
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

  private findNextEvent(withinSec: number): PendingEvent | undefined {
    const events = [...this.pendingDelays].filter(
      ({ remainingSec }) => remainingSec <= withinSec,
    );
    const context = this.getRunningContext();
    const audioEvent = context?.findNextEvent(context.currentTime + withinSec);
    if (context && audioEvent) {
      const remainingSec = audioEvent.timeSec - context.currentTime;
      events.push({ remainingSec, emit: audioEvent.emit });
    }
    return sortByField(events, 'remainingSec')[0];
  }

  private advanceClocks(durationSec: number) {
    const context = this.getRunningContext();
    if (context) {
      context.currentTime += durationSec;
    }
    for (const delay of this.pendingDelays) {
      delay.remainingSec -= durationSec;
    }
    this.clock.advanceTime(durationSec);
  }
}
