import type { Settings } from '../domain/schemas/settings';
import type { SoundChoice, SoundSelection } from '../domain/schemas/sound';
import {
  type LayerId,
  mapLayerVolumes,
  setLayerVolume,
} from '../domain/sound/layers';
import {
  getHighestVolume,
  getMasterVolume,
  isSelectionOrigin,
  ORIGINS,
  type PlaybackOrigin,
} from '../domain/sound/origins';
import {
  getMaxVolume,
  getSteppedVolume,
  snapVolume,
  type VolumeStep,
} from '../domain/sound/volume';
import { updateSelection } from '../state/selectionActions';
import { updateSettings } from '../state/settingsActions';
import type { NoiseSource } from './PlaybackState';
import type { Runtime } from './Runtime';
import { setSourceVolume } from './sourceVolume';

/** Creates a source that plays at the stored level of `origin`. */
export function createOriginSource(
  settings: Settings,
  origin: PlaybackOrigin,
  { sound, presetId }: SoundChoice,
): NoiseSource {
  return {
    kind: 'noise',
    sound,
    presetId,
    masterVolume: getMasterVolume(settings, origin),
  };
}

/** Starts a listening session at the stored level of `origin`. */
export function playSound(
  { store, playback }: Runtime,
  origin: PlaybackOrigin,
  selection: SoundSelection,
): void {
  playback.play({
    origin,
    source: createOriginSource(store.getState().settings, origin, selection),
    timerMin: selection.timerMin,
  });
}

/** Changes the level of the current sound, if it has `origin`, without writing to storage. */
export function previewVolume(
  { playback }: Runtime,
  origin: PlaybackOrigin,
  layerId: LayerId,
  volume: number,
): void {
  const { request } = playback.stateStore.getState();
  if (request?.origin === origin) {
    playback.updateSource(setSourceVolume(request.source, layerId, volume));
  }
}

/** Applies and stores a volume. `layerId` matters only where each layer has its own. */
export function commitVolume(
  runtime: Runtime,
  origin: PlaybackOrigin,
  layerId: LayerId,
  volume: number,
): void {
  previewVolume(runtime, origin, layerId, volume);
  const { volumeKey } = ORIGINS[origin];
  if (volumeKey === 'editorSelection') {
    const { sound } = runtime.store.getState().settings.editorSelection;
    updateSelection(runtime, 'sounds', {
      sound: setLayerVolume(sound, layerId, volume),
    });
  } else if (volumeKey !== null) {
    updateSettings(runtime, { [volumeKey]: volume });
  }
}

/** Changes all layers of `origin` by one step, and returns its new highest volume. */
export function stepVolume(
  runtime: Runtime,
  origin: PlaybackOrigin,
  step: VolumeStep,
): number {
  const { settings } = runtime.store.getState();
  const highestVolume = getHighestVolume(settings, origin);
  const newVolume = getSteppedVolume(
    highestVolume,
    step,
    getMaxVolume(settings),
  );
  if (origin === 'sounds' && highestVolume > 0) {
    const ratio = newVolume / highestVolume;
    updateSelection(runtime, origin, {
      sound: mapLayerVolumes(settings.editorSelection.sound, ({ volume }) =>
        snapVolume(Math.min(volume, highestVolume) * ratio),
      ),
    });
  } else {
    commitVolume(runtime, origin, 'noise', newVolume);
  }
  return newVolume;
}

/** Restarts the countdown if `origin` is current, and stores the timer if `origin` keeps one. */
export function changeTimer(
  runtime: Runtime,
  origin: PlaybackOrigin,
  timerMin: number | null,
): void {
  const { playback } = runtime;
  if (playback.stateStore.getState().request?.origin === origin) {
    playback.setTimer(timerMin);
  }
  if (isSelectionOrigin(origin)) {
    updateSelection(runtime, origin, { timerMin });
  } else if (origin === 'music') {
    updateSettings(runtime, { musicTimerMin: timerMin });
  }
}
