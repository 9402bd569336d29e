import type { AppData } from '../schemas/appData';
import type { SoundChoice } from '../schemas/sound';
import { findFallbackNoise, isSoundExcluded } from './exclusions';

/**
 * Returns the stored sound of Sleep Mode, or a plain noise for as long as that
 * sound is excluded. Returns null when every plain noise is excluded too.
 */
export function chooseSleepSound(
  data: Pick<AppData, 'profile' | 'relief' | 'settings'>,
): SoundChoice | null {
  const { sleepSelection } = data.settings;
  return isSoundExcluded(data.relief, sleepSelection)
    ? findFallbackNoise(data)
    : sleepSelection;
}
