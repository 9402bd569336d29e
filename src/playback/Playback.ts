import type { ReadonlyStore } from '../state/AppStore';
import type {
  PlaybackRequest,
  PlaybackSource,
  PlaybackState,
} from './PlaybackState';

/**
 * The single owner of sound. Commands update `stateStore` synchronously and
 * never throw; the last command wins.
 */
export interface Playback {
  readonly stateStore: ReadonlyStore<PlaybackState>;
  /** Replaces the current sound and starts a new listening session. */
  play(request: PlaybackRequest): void;
  /**
   * Changes the sound within the current listening session, keeping the timer
   * and the status. A volume change glides; any other change crossfades. Safe
   * to call on every slider event. Does nothing while stopped.
   */
  updateSource(source: PlaybackSource): void;
  /** Restarts the countdown at `timerMin`. */
  setTimer(timerMin: number | null): void;
  pause(): void;
  /** Continues after a pause, or retries after a failure. */
  resume(): void;
  stop(): void;
  /** Returns null without a timer. */
  getRemainingSec(): number | null;
  /** A subscriber that sees the music stop or give way to another sound still gets its last position. */
  getMusicPositionSec(): number;
  /** `play` starts at position 0, so seek after it to start elsewhere. */
  seekMusic(positionSec: number): void;
  /** Stores the running session as of now, for a screen that is about to show it. */
  saveSessionCheckpoint(): void;
}
