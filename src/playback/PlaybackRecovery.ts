import { createErrorHandler } from '../services/Logger';
import type { Services } from '../services/Services';
import type { PlaybackController } from './PlaybackController';
import type { PlaybackState } from './PlaybackState';

const FIRST_RETRY_DELAY_SEC = 0.25;
const MAX_RETRY_DELAY_SEC = 30;
/** About ten minutes in all. Each wait keeps the CPU awake. */
const MAX_RETRY_COUNT = 26;

/**
 * Brings back a sound that the system cut off, unless that would move it from
 * headphones to the speaker. A sound that never started is left to the user.
 * The audio session is kept between retries: without it, Android reports no
 * interruption, and iOS may refuse a new one in the background.
 */
export class PlaybackRecovery {
  /** Whether the sound has played, and nothing but the system has silenced it since. */
  private wasAudible = false;
  private hadHeadphones = Promise.resolve(false);
  private retryCount = 0;
  /** Identifies the latest scheduled resume. Incrementing it cancels that resume. */
  private resumeId = 0;

  constructor(
    private readonly controller: PlaybackController,
    private readonly services: Services,
  ) {
    controller.stateStore.subscribe((state, previousState) => {
      this.updateWasAudible(state);
      if (state.status !== previousState.status) {
        this.handleStatusChange(state);
      }
    });
    services.audioRoute.addDeviceChangeListener(() => {
      // A loss is not recorded: whether the sound survived it is unknown.
      this.hadHeadphones = Promise.all([
        this.hadHeadphones,
        services.audioRoute.hasHeadphones(),
      ]).then(samples => samples.includes(true));
    });
  }

  handleInterruptionBegan(): void {
    this.resumeId += 1;
    if (this.controller.stateStore.getState().status === 'playing') {
      this.recordRoute();
    }
  }

  handleInterruptionEnded(): void {
    this.retryCount = 0;
    this.scheduleResume(Promise.resolve());
  }

  /** Also starts the backoff again. */
  retryImmediately(): void {
    if (this.shouldRetry()) {
      this.retryCount = 0;
      this.scheduleResume(Promise.resolve());
    }
  }

  private updateWasAudible({ status }: PlaybackState): void {
    if (status === 'playing') {
      this.wasAudible = true;
    } else if (status !== 'starting' && !this.isCutOff()) {
      this.wasAudible = false;
    }
  }

  private handleStatusChange({ status }: PlaybackState): void {
    this.resumeId += 1;
    if (status === 'playing') {
      this.retryCount = 0;
      this.recordRoute();
    } else if (this.shouldRetry() && this.retryCount < MAX_RETRY_COUNT) {
      const delaySec = Math.min(
        FIRST_RETRY_DELAY_SEC * 2 ** this.retryCount,
        MAX_RETRY_DELAY_SEC,
      );
      this.retryCount += 1;
      this.scheduleResume(this.services.audioOutput.waitForDelay(delaySec));
    } else if (this.controller.isAudioUnavailable()) {
      this.controller.failPlayback('audioUnavailable');
    }
  }

  private isCutOff(): boolean {
    return (
      this.controller.isInterrupted() || this.controller.isAudioUnavailable()
    );
  }

  private shouldRetry(): boolean {
    return this.wasAudible && this.controller.isAudioUnavailable();
  }

  private recordRoute(): void {
    this.hadHeadphones = this.services.audioRoute.hasHeadphones();
  }

  private scheduleResume(delay: Promise<void>): void {
    this.resumeId += 1;
    const { resumeId } = this;
    delay
      .then(() => this.resumeOnSameRoute(resumeId))
      .catch(createErrorHandler(this.services.logger, 'playback.resume'));
  }

  /** The system reports no disconnection while nothing plays, so the routes are compared. */
  private async resumeOnSameRoute(resumeId: number): Promise<void> {
    const hasLostHeadphones =
      (await this.hadHeadphones) &&
      !(await this.services.audioRoute.hasHeadphones());
    // A command or another interruption may have arrived in the meantime.
    if (resumeId !== this.resumeId || !this.isCutOff()) {
      return;
    }
    if (hasLostHeadphones) {
      this.controller.pauseWithReason('headphonesDisconnected');
    } else {
      this.controller.resume();
    }
  }
}
