import { Image, Platform } from 'react-native';
import * as audioLibrary from 'react-native-audio-api';
import type { Logger } from '../../services/Logger';
import type { AudioServices } from '../../services/Services';
import { createAudioOutput } from './createAudioOutput';
import { createAudioRoute } from './createAudioRoute';
import { createAudioSession } from './createAudioSession';
import { createLockScreenControls } from './createLockScreenControls';

export function createPlatformAudioServices(logger: Logger): AudioServices {
  const { AudioManager, PlaybackNotificationManager } = audioLibrary;
  const artwork = Image.resolveAssetSource(
    require('../../assets/images/lock-screen-artwork.png'),
  );
  return {
    audioOutput: createAudioOutput(audioLibrary, logger),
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
