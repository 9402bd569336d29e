import { isSoundExcluded } from '../../domain/relief/exclusions';
import type { SoundKey } from '../../domain/schemas/sound';
import { findSoundChoice } from '../../domain/sound/soundCatalog';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';

/** Returns null without a `soundKey`, and when its sound has been deleted or excluded. */
export function usePlanSound(soundKey: SoundKey | null) {
  const { getSoundName } = useSoundLabels();
  const presets = useAppData(data => data.presets);
  const profile = useAppData(data => data.profile);
  const relief = useAppData(data => data.relief);
  const choice = soundKey && findSoundChoice({ presets, profile }, soundKey);
  return choice && !isSoundExcluded(relief, choice)
    ? { choice, name: getSoundName(choice, presets) }
    : null;
}
