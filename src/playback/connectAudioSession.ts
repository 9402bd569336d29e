import { createErrorHandler } from '../services/Logger';
import type { Services } from '../services/Services';
import type { PlaybackController } from './PlaybackController';

/** Pauses, ducks and resumes playback as the system's audio session demands. */
export function connectAudioSession(
  controller: PlaybackController,
  { audioRoute, audioSession, logger }: Services,
): void {
  let hadHeadphones = Promise.resolve(false);
  let interruptionCount = 0;

  function handleInterruptionBegan(): void {
    interruptionCount += 1;
    if (!controller.isInterrupted()) {
      hadHeadphones = audioRoute.hasHeadphones();
    }
    controller.pauseWithReason('interruption');
  }

  /** A disconnection during a call is not always reported, so the routes are compared. */
  async function resumeOnSameRoute(): Promise<void> {
    const initialInterruptionCount = interruptionCount;
    const hasLostHeadphones =
      (await hadHeadphones) && !(await audioRoute.hasHeadphones());
    // A command or another interruption may have arrived during the route queries.
    if (
      !controller.isInterrupted() ||
      interruptionCount !== initialInterruptionCount
    ) {
      return;
    }
    if (hasLostHeadphones) {
      controller.pauseWithReason('headphonesDisconnected');
    } else {
      controller.resume();
    }
  }

  function handleInterruptionEnded(shouldResume: boolean): void {
    if (!controller.isInterrupted()) {
      controller.setDucked(false);
    } else if (shouldResume) {
      resumeOnSameRoute().catch(createErrorHandler(logger, 'playback.resume'));
    } else {
      controller.pauseWithReason('otherAudio');
    }
  }

  audioSession.addEventListener(event => {
    switch (event.type) {
      case 'interruptionBegan':
        return handleInterruptionBegan();
      case 'interruptionEnded':
        return handleInterruptionEnded(event.shouldResume);
      case 'duckingBegan':
        return controller.setDucked(true);
      case 'headphonesDisconnected':
        return controller.pauseWithReason('headphonesDisconnected');
    }
  });
}
