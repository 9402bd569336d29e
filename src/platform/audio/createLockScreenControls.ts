import pLimit from 'p-limit';
import type { PlatformOSType } from 'react-native';
import type { PlaybackControlName } from 'react-native-audio-api';
import type { LockScreenControls } from '../../services/LockScreenControls';
import { createErrorHandler, type Logger } from '../../services/Logger';
import { convertFileUrlToPath } from '../files/fileUrls';
import type { AudioLibrary } from './AudioLibrary';

type NotificationManager = Pick<
  AudioLibrary['PlaybackNotificationManager'],
  'addEventListener' | 'enableControl' | 'hide' | 'show'
>;

/** iOS starts with all controls but `stop` enabled. */
function listIosControlStates(
  canSkip: boolean,
): [PlaybackControlName, isEnabled: boolean][] {
  return [
    ['stop', true],
    ['nextTrack', canSkip],
    ['previousTrack', canSkip],
    ['skipForward', false],
    ['skipBackward', false],
    ['seekTo', false],
  ];
}

const COMMAND_EVENTS = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationDismissed', 'stop'],
  ['playbackNotificationPreviousTrack', 'previousTrack'],
  ['playbackNotificationNextTrack', 'nextTrack'],
] as const;

export function createLockScreenControls(
  manager: NotificationManager,
  artworkUri: string,
  platformOs: PlatformOSType,
  logger: Logger,
): LockScreenControls {
  const runInSequence = pLimit(1);
  /** Null until iOS's controls have been configured. */
  let configuredCanSkip: boolean | null = null;

  /** `enableControl` also shows the notification, so it must finish before `hide` runs. */
  function enqueueTask(task: () => Promise<void>): void {
    // Playback continues without controls, and the next state change retries.
    runInSequence(task).catch(createErrorHandler(logger, 'lockScreen.update'));
  }

  return {
    show({ title, subtitle, isPlaying, canSkip }, labels) {
      // The patch adds these, because Android drops the rapid updates of `enableControl`.
      const androidInfo = {
        androidLabels: labels,
        androidTrackControls: canSkip,
      };
      enqueueTask(async () => {
        await manager.show({
          ...androidInfo,
          title,
          artist: subtitle,
          // A bundled image resolves to a file URL on iOS, where the library needs a path.
          artwork: { uri: convertFileUrlToPath(artworkUri) },
          androidSmallIcon: 'ic_notification',
          // Android reads `state`; iOS reads `speed`.
          state: isPlaying ? 'playing' : 'paused',
          speed: isPlaying ? 1 : 0,
        });
        if (platformOs === 'ios' && configuredCanSkip !== canSkip) {
          // iOS runs these calls on a concurrent queue, and they share unlocked state.
          for (const [name, isEnabled] of listIosControlStates(canSkip)) {
            await manager.enableControl(name, isEnabled);
          }
          configuredCanSkip = canSkip;
        }
      });
    },

    hide() {
      enqueueTask(() => manager.hide());
    },

    addCommandListener(listener) {
      const subscriptions = COMMAND_EVENTS.map(([eventName, command]) =>
        manager.addEventListener(eventName, () => listener(command)),
      );
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
