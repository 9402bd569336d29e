import type { Soundscape } from '../../../domain/sound/soundscapes';
import { useSelectionControls } from '../../../hooks/playback/useSelectionControls';
import { useAction } from '../../../hooks/useAction';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { selectEditorSoundscape } from '../../../playback/editorPlayback';
import { useMixReplacement } from '../useMixReplacement';

export interface SoundscapePlayback {
  isLocked: boolean;
  onPlay(soundscape: Soundscape): void;
}

/** Plays a soundscape as the sound of the Sounds tab. Call it outside a sheet, which has no navigation context. */
export function useSoundscapePlayback(): SoundscapePlayback {
  const { isPremium, requirePremium } = usePremiumGate();
  const { startPlayback } = useSelectionControls('sounds');
  const runSelectEditorSoundscape = useAction(selectEditorSoundscape);
  const replaceMix = useMixReplacement();
  return {
    isLocked: !isPremium,
    onPlay: soundscape =>
      requirePremium(() => {
        replaceMix(() => runSelectEditorSoundscape(soundscape));
        startPlayback();
      }),
  };
}
