import type { AppData } from '../domain/schemas/appData';
import type { SoundSelection } from '../domain/schemas/sound';
import {
  isSelectionOrigin,
  SELECTION_KEYS,
  type SelectionOrigin,
} from '../domain/sound/origins';
import { findMatchingPreset } from '../domain/sound/presets';
import { findMatchingSoundscape } from '../domain/sound/soundscapes';
import type { Runtime } from './Runtime';
import { createOriginSource, playSound } from './soundActions';

/** Returns the stored selection, without its preset once it no longer sounds like it. */
function getPlayableSelection(
  { settings, presets }: AppData,
  origin: SelectionOrigin,
): SoundSelection {
  const selection = settings[SELECTION_KEYS[origin]];
  const isUnchanged =
    findMatchingPreset(presets, selection) ?? findMatchingSoundscape(selection);
  return isUnchanged ? selection : { ...selection, presetId: null };
}

/** Starts a listening session with the selection that is stored for `origin`. */
export function playSelection(runtime: Runtime, origin: SelectionOrigin): void {
  playSound(
    runtime,
    origin,
    getPlayableSelection(runtime.store.getState(), origin),
  );
}

/** Applies each change of a stored selection, such as an edit or a new pitch, to its playing sound. */
export function startSelectionSync({ store, playback }: Runtime): void {
  store.subscribe((data, previousData) => {
    const origin = playback.stateStore.getState().request?.origin;
    if (!origin || !isSelectionOrigin(origin)) {
      return;
    }
    const key = SELECTION_KEYS[origin];
    if (data.settings[key] !== previousData.settings[key]) {
      playback.updateSource(
        createOriginSource(
          data.settings,
          origin,
          getPlayableSelection(data, origin),
        ),
      );
    }
  });
}
