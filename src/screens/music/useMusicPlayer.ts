import type { MusicFile } from '../../domain/schemas/musicFile';
import type { Settings } from '../../domain/schemas/settings';
import { getProfileTuning } from '../../domain/sound/tuning';
import { isCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { MusicSource } from '../../playback/PlaybackState';
import { updateSettings } from '../../state/settingsActions';

/** Plays the user's file through the notch, and applies the music settings to it. */
export function useMusicPlayer() {
  const { playback, services, store } = useRuntime();
  const storeSettings = useAction(updateSettings);

  function createSource(
    { title, fileName }: MusicFile,
    settings: Settings,
  ): MusicSource {
    return {
      kind: 'music',
      music: {
        title,
        path: services.files.getPath('music', fileName),
        centerHz: getProfileTuning(store.getState().profile).centerHz,
        notchWidthOct: settings.musicNotchWidthOct,
        volume: settings.musicVolume,
        shouldRepeat: settings.shouldRepeatMusic,
      },
    };
  }

  function playFile(musicFile: MusicFile, positionSec: number) {
    playback.play({
      origin: 'music',
      source: createSource(musicFile, store.getState().settings),
      timerMin: null,
    });
    playback.seekMusic(positionSec);
  }

  /** Changes the sound without saving, for use during a drag. */
  function previewSettings(changes: Partial<Settings>) {
    const { musicFile, settings } = store.getState();
    if (musicFile && isCurrentOrigin(playback, 'music')) {
      playback.updateSource(
        createSource(musicFile, { ...settings, ...changes }),
      );
    }
  }

  function saveSettings(changes: Partial<Settings>) {
    previewSettings(changes);
    storeSettings(changes);
  }

  return { playFile, previewSettings, saveSettings };
}
