import type {
  LockScreenCommand,
  LockScreenControls,
} from '../../../src/services/LockScreenControls';

const COMMANDS: LockScreenCommand[] = ['play', 'pause', 'stop'];

export function createBrowserLockScreenControls(): LockScreenControls {
  const { mediaSession } = navigator;
  return {
    show({ title, subtitle, isPlaying }) {
      mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
    },
    hide() {
      mediaSession.metadata = null;
      mediaSession.playbackState = 'none';
    },
    addCommandListener(listener) {
      COMMANDS.forEach(command =>
        mediaSession.setActionHandler(command, () => listener(command)),
      );
      return () =>
        COMMANDS.forEach(command =>
          mediaSession.setActionHandler(command, null),
        );
    },
  };
}
