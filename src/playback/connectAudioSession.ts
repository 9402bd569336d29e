import type { Services } from '../services/Services';
import type { PlaybackController } from './PlaybackController';
import { PlaybackRecovery } from './PlaybackRecovery';

/** Pauses, ducks and resumes playback as the system's audio session and device demand. */
export function connectAudioSession(
  controller: PlaybackController,
  services: Services,
): void {
  const recovery = new PlaybackRecovery(controller, services);

  function handleInterruptionEnded(shouldResume: boolean): void {
    if (controller.isAudioUnavailable() && shouldResume) {
      // Play was pressed, and refused, during the interruption.
      recovery.retryImmediately();
    } else if (!controller.isInterrupted()) {
      controller.setDucked(false);
    } else if (shouldResume) {
      recovery.handleInterruptionEnded();
    } else {
      controller.pauseWithReason('otherAudio');
    }
  }

  services.audioSession.addEventListener(event => {
    switch (event.type) {
      case 'interruptionBegan':
        recovery.handleInterruptionBegan();
        return controller.pauseWithReason('interruption');
      case 'interruptionEnded':
        return handleInterruptionEnded(event.shouldResume);
      case 'duckingBegan':
        return controller.setDucked(true);
      case 'headphonesDisconnected':
        return controller.pauseWithReason('headphonesDisconnected');
      case 'outputLost':
        return controller.checkOutput();
    }
  });

  // iOS has no event for a failed stream, so it is also checked whenever JavaScript gets to run.
  services.clock.addTickListener(() => controller.checkOutput());
  services.appLifecycle.addChangeListener(isInForeground => {
    if (isInForeground) {
      controller.checkOutput();
      recovery.retryImmediately();
    }
  });
}
