import type { SoundChoice } from '../../domain/schemas/sound';
import { useAppData } from '../useAppData';
import { useSoundLabels } from './useSoundLabels';

export function useSoundName(choice: SoundChoice): string {
  const presets = useAppData(data => data.presets);
  return useSoundLabels().getSoundName(choice, presets);
}
