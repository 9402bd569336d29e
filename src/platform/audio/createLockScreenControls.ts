import type { PlaybackControlName } from 'react-native-audio-api';
import type { LockScreenControls } from '../../services/LockScreenControls';
import type { AudioLibrary } from './AudioLibrary';

type NotificationManager = Pick<
  AudioLibrary['PlaybackNotificationManager'],
  'addEventListener' | 'enableControl' | 'hide' | 'show'
>;

/** Android starts with every control disabled, and iOS with all but `stop` enabled. */
const CONTROL_STATES: [PlaybackControlName, isEnabled: boolean][] = [
  ['play', true],
  ['pause', true],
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

const FILE_SCHEME = 'file://';

/** A bundled image resolves to a file URL on iOS, where the library needs a plain path. */
function getArtworkLocation(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function createLockScreenControls(
  manager: NotificationManager,
  artworkUri: string,
): LockScreenControls {
  let queue = Promise.resolve();
  let hasConfiguredControls = false;

  /** `enableControl` also shows the notification, so it must never overtake `hide`. */
  function enqueueTask(task: () => Promise<void>): void {
    // Playback continues without controls, and the next state change retries.
    queue = queue.then(task).catch(() => {});
  }

  return {
    show({ title, subtitle, isPlaying }) {
      enqueueTask(async () => {
        await manager.show({
          title,
          artist: subtitle,
          artwork: { uri: getArtworkLocation(artworkUri) },
          androidSmallIcon: 'ic_notification',
          // Android reads `state`; iOS reads `speed`.
          state: isPlaying ? 'playing' : 'paused',
          speed: isPlaying ? 1 : 0,
        });
        if (!hasConfiguredControls) {
          await Promise.all(
            CONTROL_STATES.map(([name, isEnabled]) =>
              manager.enableControl(name, isEnabled),
            ),
          );
          hasConfiguredControls = true;
        }
      });
    },

    hide() {
      enqueueTask(() => {
        // Hiding resets the controls on Android.
        hasConfiguredControls = false;
        return manager.hide();
      });
    },

    addCommandListener(listener) {
      const subscriptions = COMMAND_EVENTS.map(([eventName, command]) =>
        manager.addEventListener(eventName, () => listener(command)),
      );
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
