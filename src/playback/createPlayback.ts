import type { AppData } from '../domain/schemas/appData';
import { ORIGINS } from '../domain/sound/origins';
import type { StateContext } from '../state/StateContext';
import { connectAudioSession } from './connectAudioSession';
import { connectLockScreen } from './connectLockScreen';
import { connectResumeData, saveResumeData } from './connectResumeData';
import { handleSongEnded, handleSongUnplayable } from './musicSequence';
import type { Playback } from './Playback';
import { PlaybackController } from './PlaybackController';

function hasOutputSettingChanged(
  data: AppData,
  previousData: AppData,
): boolean {
  return (
    data.calibrations !== previousData.calibrations ||
    data.settings.isVolumeCapEnabled !==
      previousData.settings.isVolumeCapEnabled ||
    data.settings.shouldMixWithOtherAudio !==
      previousData.settings.shouldMixWithOtherAudio
  );
}

/** Call it once per process: playback outlives every screen, and its listeners are never removed. */
export function createPlayback(context: StateContext): Playback {
  const { services, store } = context;
  const controller: PlaybackController = new PlaybackController(context, {
    onSongEnded: () => handleSongEnded(runtime),
    onSongUnplayable: () => handleSongUnplayable(runtime),
    onCheckpoint: () => saveResumeData(runtime),
  });
  const runtime = { ...context, playback: controller };
  connectAudioSession(controller, services);
  connectLockScreen(runtime);
  connectResumeData(runtime);

  store.subscribe((data, previousData) => {
    if (hasOutputSettingChanged(data, previousData)) {
      controller.refreshOutput();
    }
  });

  services.appLifecycle.addChangeListener(isInForeground => {
    const { request } = controller.stateStore.getState();
    if (!isInForeground && request && ORIGINS[request.origin].isTestSignal) {
      controller.stop();
    }
  });

  return controller;
}
