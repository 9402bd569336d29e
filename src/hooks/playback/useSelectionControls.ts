import type { Sound } from '../../domain/schemas/sound';
import type { SelectionOrigin } from '../../domain/sound/soundSelection';
import { playSelection } from '../../playback/selectionPlayback';
import { setSourceVolume, type VolumeField } from '../../playback/sourceVolume';
import {
  updateSelectedSound,
  updateSelection,
} from '../../state/selectionActions';
import { useAction } from '../useAction';
import { useRuntime } from '../useRuntime';
import { isCurrentOrigin } from './usePlayback';

/** Plays and edits the stored selection of `origin`. Edits never affect a sound from another origin. */
export function useSelectionControls(origin: SelectionOrigin) {
  const runtime = useRuntime();
  const { playback } = runtime;
  const saveSelection = useAction(updateSelection);
  const saveSound = useAction(updateSelectedSound);

  /** Continues the selection's listening session if there is one. */
  function startPlayback() {
    if (isCurrentOrigin(playback, origin)) {
      playback.resume();
    } else {
      playSelection(runtime, origin);
    }
  }

  /** `startSelectionSync` applies the saved change to the playing sound. */
  function changeSound(changes: Partial<Sound>) {
    saveSound(origin, changes);
  }

  function changeTimer(timerMin: number | null) {
    if (isCurrentOrigin(playback, origin)) {
      playback.setTimer(timerMin);
    }
    saveSelection(origin, { timerMin });
  }

  /** Returns slider callbacks that change the level during a drag and save it on release. */
  function getVolumeHandlers(field: VolumeField) {
    return {
      onChange(volume: number) {
        if (isCurrentOrigin(playback, origin)) {
          setSourceVolume(playback, field, volume);
        }
      },
      onCommit: (volume: number) => changeSound({ [field]: volume }),
    };
  }

  return { startPlayback, changeSound, changeTimer, getVolumeHandlers };
}
