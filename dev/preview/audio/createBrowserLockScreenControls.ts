import type {
  LockScreenCommand,
  LockScreenControls,
} from '../../../src/services/LockScreenControls';
import { ListenerSet } from '../../fakes/ListenerSet';

export function createBrowserLockScreenControls(): LockScreenControls {
  const { mediaSession } = navigator;
  const listeners = new ListenerSet<[LockScreenCommand]>();

  function bindAction(
    action: MediaSessionAction,
    command: LockScreenCommand | null,
  ) {
    mediaSession.setActionHandler(
      action,
      command && (() => listeners.emit(command)),
    );
  }

  return {
    show({ title, subtitle, isPlaying, canSkip }) {
      mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
      bindAction('play', 'play');
      bindAction('pause', 'pause');
      bindAction('stop', 'stop');
      bindAction('previoustrack', canSkip ? 'previousTrack' : null);
      bindAction('nexttrack', canSkip ? 'nextTrack' : null);
    },
    hide() {
      mediaSession.metadata = null;
      mediaSession.playbackState = 'none';
    },
    addCommandListener: listener => listeners.add(listener),
  };
}
