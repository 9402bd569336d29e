import type { Preset } from '../domain/schemas/preset';
import type { SoundSelection } from '../domain/schemas/sound';
import { findMatchingPreset } from '../domain/sound/presets';
import {
  isSelectionOrigin,
  SELECTION_KEYS,
  type SelectionOrigin,
} from '../domain/sound/soundSelection';
import type { AppStore } from '../state/AppStore';
import type { Playback } from './Playback';
import type { PlaybackSource } from './PlaybackState';

interface SelectionContext {
  store: AppStore;
  playback: Playback;
}

function createSource(
  selection: SoundSelection,
  presets: readonly Preset[],
): PlaybackSource {
  return {
    kind: 'noise',
    sound: selection.sound,
    presetId: findMatchingPreset(presets, selection)?.id ?? null,
  };
}

/** Starts a listening session. `selection` defaults to the one stored for `origin`. */
export function playSelection(
  { store, playback }: SelectionContext,
  origin: SelectionOrigin,
  selection = store.getState().settings[SELECTION_KEYS[origin]],
): void {
  playback.play({
    origin,
    source: createSource(selection, store.getState().presets),
    timerMin: selection.timerMin,
  });
}

/** Applies each change of a stored selection, such as an edit or a new pitch, to its playing sound. */
export function startSelectionSync({
  store,
  playback,
}: SelectionContext): void {
  store.subscribe(({ settings, presets }, previousData) => {
    const origin = playback.stateStore.getState().request?.origin;
    if (!origin || !isSelectionOrigin(origin)) {
      return;
    }
    const key = SELECTION_KEYS[origin];
    if (settings[key] !== previousData.settings[key]) {
      playback.updateSource(createSource(settings[key], presets));
    }
  });
}
