import type { i18n as I18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { ORIGINS } from '../domain/sound/origins';
import { createSoundLabels } from '../i18n/soundLabels';
import type {
  LockScreenContent,
  LockScreenLabels,
} from '../services/LockScreenControls';
import { skipToNextSong, skipToPreviousSong } from './musicPlayback';
import type { PlaybackState } from './PlaybackState';
import type { Runtime } from './Runtime';

/** Returns null when the controls are hidden. Test signals never play in the background. */
function getContent(
  state: PlaybackState,
  i18n: I18n,
): LockScreenContent | null {
  if (state.status === 'stopped') {
    return null;
  }
  const { origin, source } = state.request;
  const { sessionMode, isTestSignal } = ORIGINS[origin];
  const reason = 'reason' in state ? state.reason : null;
  if (source.kind === 'tone' || isTestSignal || reason === 'unplayableFile') {
    return null;
  }
  return {
    title:
      source.kind === 'music'
        ? source.music.title
        : createSoundLabels(i18n.t).getMixName(source.sound),
    subtitle: reason
      ? i18n.t(`lockScreen.reason.${reason}`)
      : i18n.t(`lockScreen.mode.${sessionMode}`),
    isPlaying: reason === null,
    canSkip: source.kind === 'music',
  };
}

function getLabels({ t }: I18n): LockScreenLabels {
  return {
    play: t('common.play'),
    pause: t('common.pause'),
    stop: t('common.stop'),
    previousTrack: t('music.previous'),
    nextTrack: t('music.next'),
    channel: t('lockScreen.channel'),
  };
}

/** Derives the lock-screen controls from the playback state, and forwards their commands. */
export function connectLockScreen(runtime: Runtime): void {
  const { i18n, playback } = runtime;
  const { lockScreenControls } = runtime.services;
  let shownContent: LockScreenContent | null = null;

  function updateControls(): void {
    shownContent = getContent(playback.stateStore.getState(), i18n);
    if (shownContent) {
      lockScreenControls.show(shownContent, getLabels(i18n));
    } else {
      lockScreenControls.hide();
    }
  }

  const commandHandlers = {
    play: playback.resume,
    pause: playback.pause,
    stop: playback.stop,
    previousTrack: () => skipToPreviousSong(runtime),
    nextTrack: () => skipToNextSong(runtime),
  };
  lockScreenControls.addCommandListener(command => commandHandlers[command]());
  playback.stateStore.subscribe(state => {
    if (!shallow(getContent(state, i18n), shownContent)) {
      updateControls();
    }
  });
  i18n.on('languageChanged', updateControls);
}
