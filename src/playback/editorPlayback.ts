import type { Preset } from '../domain/schemas/preset';
import type { SoundSelection } from '../domain/schemas/sound';
import { createEditorSelection } from '../domain/sound/presets';
import {
  createSoundscapeSound,
  type Soundscape,
} from '../domain/sound/soundscapes';
import { scaleSound } from '../domain/sound/soundVolume';
import { getMaxVolume } from '../domain/sound/volume';
import { selectEditorPreset, updateSelection } from '../state/selectionActions';
import { updateSettings } from '../state/settingsActions';
import type { Runtime } from './Runtime';
import { playSelection } from './selectionPlayback';
import { playSound } from './soundActions';

/** Plays `preset` on the Sounds tab, with its unsaved changes if the tab shows it already. */
export function playPreset(runtime: Runtime, preset: Preset): void {
  const { playback, store } = runtime;
  const { settings } = store.getState();
  if (settings.editorSelection.presetId !== preset.id) {
    // Playing comes first, so that a failed write cannot prevent it.
    playSound(runtime, 'sounds', createEditorSelection(preset, settings));
    selectEditorPreset(runtime, preset);
  } else if (playback.stateStore.getState().request?.origin === 'sounds') {
    playback.resume();
  } else {
    playSelection(runtime, 'sounds');
    updateSettings(runtime, { lastPresetId: preset.id });
  }
}

/**
 * Shows `soundscape` on the Sounds tab. It takes the loudness of the current noise,
 * whichever feature plays it, or else that of the tab's sound.
 */
export function selectEditorSoundscape(
  runtime: Runtime,
  soundscape: Soundscape,
): void {
  const { settings } = runtime.store.getState();
  const { sound } = settings.editorSelection;
  const source = runtime.playback.stateStore.getState().request?.source;
  const masterVolume = source?.kind === 'noise' ? source.masterVolume : null;
  updateSelection(runtime, 'sounds', {
    sound: createSoundscapeSound(
      soundscape,
      masterVolume === null ? sound : scaleSound(sound, masterVolume),
      getMaxVolume(settings),
    ),
    presetId: soundscape.presetId,
  });
}

/** Returns the Sounds tab, and its sound if that is on, to an earlier `selection`. */
export function restoreEditorSelection(
  runtime: Runtime,
  selection: SoundSelection,
): void {
  const { request } = runtime.playback.stateStore.getState();
  if (request?.origin === 'sounds' && request.timerMin !== selection.timerMin) {
    runtime.playback.setTimer(selection.timerMin);
  }
  updateSelection(runtime, 'sounds', selection);
}

/** Changes the balance of the Sounds tab's playing sound without writing to storage. */
export function previewBalance({ playback }: Runtime, balance: number): void {
  const { request } = playback.stateStore.getState();
  if (request?.origin === 'sounds' && request.source.kind === 'noise') {
    const { source } = request;
    playback.updateSource({ ...source, sound: { ...source.sound, balance } });
  }
}
