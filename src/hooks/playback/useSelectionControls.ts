import type { Sound } from '../../domain/schemas/sound';
import type { SelectionOrigin } from '../../domain/sound/origins';
import { playSelection } from '../../playback/selectionPlayback';
import { changeTimer } from '../../playback/soundActions';
import { updateSelectedSound } from '../../state/selectionActions';
import { useAction } from '../useAction';
import { useRuntime } from '../useRuntime';
import { isCurrentOrigin } from './usePlayback';

/** Plays and edits the stored selection of `origin`. Edits never affect a sound from another origin. */
export function useSelectionControls(origin: SelectionOrigin) {
  const runtime = useRuntime();
  const { playback } = runtime;
  const runChangeTimer = useAction(changeTimer);
  const runUpdateSelectedSound = useAction(updateSelectedSound);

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
    runUpdateSelectedSound(origin, changes);
  }

  return {
    startPlayback,
    changeSound,
    changeTimer: (timerMin: number | null) => runChangeTimer(origin, timerMin),
  };
}
