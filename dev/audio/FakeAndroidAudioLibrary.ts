import type { PlaybackNotificationInfo } from 'react-native-audio-api';
import { FakeLibraryEmitter } from './FakeLibraryEmitter';

interface AndroidNotificationInfo extends PlaybackNotificationInfo {
  androidLabels?: Record<string, string>;
  androidTrackControls?: boolean;
}

const CONTROL_EVENTS = {
  previousTrack: 'playbackNotificationPreviousTrack',
  play: 'playbackNotificationPlay',
  pause: 'playbackNotificationPause',
  nextTrack: 'playbackNotificationNextTrack',
  stop: 'playbackNotificationStop',
};

/**
 * Follows the patched AudioFocusListener.kt, AudioAPIModule.kt and PlaybackNotification.kt.
 * It checks the JavaScript side only: the Kotlin code does not run.
 */
export class FakeAndroidAudioLibrary {
  isInCall = false;
  readonly emitter = new FakeLibraryEmitter();
  private isFocusRefused = false;
  private notification: AndroidNotificationInfo | null = null;

  readonly audioManager = {
    addSystemEventListener: this.emitter.addListener,
    setAudioSessionOptions() {},
    observeAudioInterruptions: (isEnabled: unknown) => {
      this.isFocusRefused = isEnabled === true && this.isInCall;
    },
    setAudioSessionActivity: async (isActive: boolean) => {
      if (isActive && this.isFocusRefused) {
        throw new Error('Failed to activate audio session with unknown error');
      }
    },
  };

  readonly notificationManager = {
    addEventListener: this.emitter.addListener,
    show: async (info: AndroidNotificationInfo) => {
      this.notification = { ...this.notification, ...info };
    },
    hide: async () => {
      this.notification = null;
    },
    async enableControl() {
      throw new Error('enableControl posts an update that Android may drop');
    },
  };

  getChannelName() {
    return this.notification?.androidLabels?.channel;
  }

  listButtons() {
    if (!this.notification) {
      return [];
    }
    const { state, androidLabels, androidTrackControls } = this.notification;
    const toggleName = state === 'playing' ? 'pause' : 'play';
    const names = androidTrackControls
      ? (['previousTrack', toggleName, 'nextTrack', 'stop'] as const)
      : ([toggleName, 'stop'] as const);
    return names.map(name => ({
      label: androidLabels?.[name],
      press: () => this.emitter.emit(CONTROL_EVENTS[name]),
    }));
  }
}
