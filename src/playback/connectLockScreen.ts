import type { i18n as I18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { ORIGINS } from '../domain/sound/origins';
import type { LockScreenContent } from '../services/LockScreenControls';
import type { StateContext } from '../state/StateContext';
import type { Playback } from './Playback';
import type { PlaybackState } from './PlaybackState';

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
        : i18n.t(`sound.noiseName.${source.sound.noiseType}`),
    subtitle: reason
      ? i18n.t(`lockScreen.reason.${reason}`)
      : i18n.t(`lockScreen.mode.${sessionMode}`),
    isPlaying: reason === null,
  };
}

/** Derives the lock-screen controls from the playback state, and forwards their commands. */
export function connectLockScreen(
  playback: Playback,
  { i18n, services: { lockScreenControls } }: StateContext,
): void {
  let shownContent: LockScreenContent | null = null;

  function updateControls(): void {
    const content = getContent(playback.stateStore.getState(), i18n);
    if (shallow(content, shownContent)) {
      return;
    }
    shownContent = content;
    if (content) {
      lockScreenControls.show(content);
    } else {
      lockScreenControls.hide();
    }
  }

  const commandHandlers = {
    play: playback.resume,
    pause: playback.pause,
    stop: playback.stop,
  };
  lockScreenControls.addCommandListener(command => commandHandlers[command]());
  playback.stateStore.subscribe(updateControls);
  i18n.on('languageChanged', updateControls);
}
