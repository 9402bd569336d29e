import { millisecondsInSecond } from 'date-fns/constants';
import { Image, Platform } from 'react-native';
import * as audioLibrary from 'react-native-audio-api';
import type { Logger } from '../../services/Logger';
import type { AudioServices } from '../../services/Services';
import { createAudioOutput } from './createAudioOutput';
import { createAudioRoute } from './createAudioRoute';
import { createAudioSession } from './createAudioSession';
import { createLockScreenControls } from './createLockScreenControls';
import { NativeWakeTimer } from './NativeWakeTimerAndroid';

/** iOS has no such module: its JavaScript timers run until it suspends the app. */
function waitForDelay(delaySec: number): Promise<void> {
  const delayMs = delaySec * millisecondsInSecond;
  return NativeWakeTimer
    ? NativeWakeTimer.waitForDelay(delayMs)
    : new Promise(resolve => setTimeout(resolve, delayMs));
}

export function createPlatformAudioServices(logger: Logger): AudioServices {
  const { AudioManager, PlaybackNotificationManager } = audioLibrary;
  const artwork = Image.resolveAssetSource(
    require('../../assets/images/lock-screen-artwork.png'),
  );
  return {
    audioOutput: createAudioOutput(audioLibrary, waitForDelay, logger),
    audioRoute: createAudioRoute(AudioManager, Platform.OS, logger),
    audioSession: createAudioSession(AudioManager, Platform.OS),
    lockScreenControls: createLockScreenControls(
      PlaybackNotificationManager,
      artwork.uri,
      Platform.OS,
      logger,
    ),
  };
}
