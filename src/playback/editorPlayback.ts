import type { Preset } from '../domain/schemas/preset';
import { createEditorSelection } from '../domain/sound/presets';
import { selectEditorPreset } from '../state/selectionActions';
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

/** Changes the balance of the Sounds tab's playing sound without writing to storage. */
export function previewBalance({ playback }: Runtime, balance: number): void {
  const { request } = playback.stateStore.getState();
  if (request?.origin === 'sounds' && request.source.kind === 'noise') {
    const { source } = request;
    playback.updateSource({ ...source, sound: { ...source.sound, balance } });
  }
}
