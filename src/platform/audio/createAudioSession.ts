import type { PlatformOSType } from 'react-native';
import type { AudioSession } from '../../services/AudioSession';
import type { AudioLibrary } from './AudioLibrary';

type AudioManager = Pick<
  AudioLibrary['AudioManager'],
  | 'addSystemEventListener'
  | 'observeAudioInterruptions'
  | 'setAudioSessionActivity'
  | 'setAudioSessionOptions'
>;

export function createAudioSession(
  audioManager: AudioManager,
  platformOs: PlatformOSType,
): AudioSession {
  return {
    async activate(shouldMixWithOtherAudio) {
      // The playback category ignores the silent switch and the screen lock.
      audioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: shouldMixWithOtherAudio ? ['mixWithOthers'] : [],
      });
      // On Android, observing also requests audio focus, which pauses other apps.
      audioManager.observeAudioInterruptions(
        platformOs === 'ios' || !shouldMixWithOtherAudio,
      );
      // With the patch, Android rejects this when the focus request was refused.
      await audioManager.setAudioSessionActivity(true);
    },

    async deactivate() {
      audioManager.observeAudioInterruptions(false);
      await audioManager.setAudioSessionActivity(false);
    },

    addEventListener(listener) {
      const subscriptions = [
        audioManager.addSystemEventListener(
          'interruption',
          ({ type, shouldResume }) =>
            listener(
              type === 'began'
                ? { type: 'interruptionBegan' }
                : { type: 'interruptionEnded', shouldResume },
            ),
        ),
        audioManager.addSystemEventListener('duck', () =>
          listener({ type: 'duckingBegan' }),
        ),
        audioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'OldDeviceUnavailable') {
            listener({ type: 'headphonesDisconnected' });
          } else if (reason === 'NoSuitableRouteForCategory') {
            listener({ type: 'outputLost' });
          }
        }),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
