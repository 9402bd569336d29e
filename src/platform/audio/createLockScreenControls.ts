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

/** iOS starts with all controls but `stop` enabled. On Android, the patch sets the controls. */
const IOS_CONTROL_STATES: [PlaybackControlName, isEnabled: boolean][] = [
  ['stop', true],
  ['nextTrack', false],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
];

const COMMAND_EVENTS = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationDismissed', 'stop'],
] as const;

export function createLockScreenControls(
  manager: NotificationManager,
  artworkUri: string,
  platformOs: PlatformOSType,
  logger: Logger,
): LockScreenControls {
  const runInSequence = pLimit(1);
  let shouldConfigureControls = platformOs === 'ios';

  /** `enableControl` also shows the notification, so it must finish before `hide` runs. */
  function enqueueTask(task: () => Promise<void>): void {
    // Playback continues without controls, and the next state change retries.
    runInSequence(task).catch(createErrorHandler(logger, 'lockScreen.update'));
  }

  return {
    show({ title, subtitle, isPlaying }) {
      enqueueTask(async () => {
        await manager.show({
          title,
          artist: subtitle,
          // A bundled image resolves to a file URL on iOS, where the library needs a path.
          artwork: { uri: convertFileUrlToPath(artworkUri) },
          androidSmallIcon: 'ic_notification',
          // Android reads `state`; iOS reads `speed`.
          state: isPlaying ? 'playing' : 'paused',
          speed: isPlaying ? 1 : 0,
        });
        if (shouldConfigureControls) {
          // iOS runs these calls on a concurrent queue, and they share unlocked state.
          for (const [name, isEnabled] of IOS_CONTROL_STATES) {
            await manager.enableControl(name, isEnabled);
          }
          shouldConfigureControls = false;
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
