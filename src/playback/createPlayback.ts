import type { AppData } from '../domain/schemas/appData';
import { ORIGINS } from '../domain/sound/origins';
import type { StateContext } from '../state/StateContext';
import { connectAudioSession } from './connectAudioSession';
import { connectLockScreen } from './connectLockScreen';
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
  const controller = new PlaybackController(context);
  connectAudioSession(controller, services);
  connectLockScreen(controller, context);

  store.subscribe((data, previousData) => {
    if (hasOutputSettingChanged(data, previousData)) {
      controller.refreshOutput();
    }
  });

  // A failed stream emits no event, so it is checked whenever JavaScript gets to run.
  services.clock.addTickListener(() => controller.recoverOutput());
  services.appLifecycle.addChangeListener(isInForeground => {
    const { request } = controller.stateStore.getState();
    if (isInForeground) {
      controller.recoverOutput();
    } else if (request && ORIGINS[request.origin].isTestSignal) {
      controller.stop();
    }
  });

  return controller;
}
