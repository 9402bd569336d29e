import type { PlatformOSType } from 'react-native';
import type { AudioRoute } from '../../services/AudioSession';
import type { Logger } from '../../services/Logger';
import type { AudioLibrary } from './AudioLibrary';

type AudioManager = Pick<
  AudioLibrary['AudioManager'],
  'addSystemEventListener' | 'getDevicesInfo' | 'observeVolumeChanges'
>;

/** Neither system can tell Bluetooth headphones from a Bluetooth speaker. */
const HEADPHONE_CATEGORIES = new Set([
  // iOS: AVAudioSession.Port values.
  'Headphones',
  'BluetoothA2DPOutput',
  'BluetoothHFP',
  'BluetoothLE',
  'USBAudio',
  // Android: the library's names for AudioDeviceInfo types.
  'Wired Headset',
  'Wired Headphones',
  'Bluetooth A2DP',
  'Bluetooth SCO',
  'Other (11)', // TYPE_USB_DEVICE
  'Other (22)', // TYPE_USB_HEADSET
  'Other (23)', // TYPE_HEARING_AID
  'Other (26)', // TYPE_BLE_HEADSET
]);

/** iOS reports these while the output device stays the same. */
const SAME_DEVICE_REASONS = new Set([
  'CategoryChange',
  'ConfigurationChange',
  'WakeFromSleep',
]);

export function createAudioRoute(
  audioManager: AudioManager,
  platformOs: PlatformOSType,
  logger: Logger,
): AudioRoute {
  audioManager.observeVolumeChanges(true);

  return {
    async hasHeadphones() {
      try {
        const { currentOutputs, availableOutputs } =
          await audioManager.getDevicesInfo();
        // Android does not report the current output, but prefers any connected headphones.
        const outputs =
          platformOs === 'ios' ? currentOutputs : availableOutputs;
        return outputs.some(({ category }) =>
          HEADPHONE_CATEGORIES.has(category),
        );
      } catch (error) {
        logger.logError('audioRoute.read', error);
        return false;
      }
    },

    addDeviceChangeListener(listener) {
      const subscription = audioManager.addSystemEventListener(
        'routeChange',
        ({ reason }) => {
          if (!SAME_DEVICE_REASONS.has(reason)) {
            listener();
          }
        },
      );
      return () => subscription.remove();
    },

    addSystemVolumeListener(listener) {
      const subscription = audioManager.addSystemEventListener(
        'volumeChange',
        () => listener(),
      );
      return () => subscription.remove();
    },
  };
}
