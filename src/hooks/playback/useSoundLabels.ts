import { useTranslation } from 'react-i18next';
import type { Sound } from '../../domain/schemas/sound';
import { getEarCenterHz, isTunedNoiseType } from '../../domain/sound/tuning';
import { createSoundLabels } from '../../i18n/soundLabels';
import { useFormatters } from '../useLocale';

/** Returns the label formatters of a sound. A label that does not apply is null. */
export function useSoundLabels() {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();

  function getPitchLabel(sound: Sound): string | null {
    if (!isTunedNoiseType(sound.noiseType)) {
      return null;
    }
    const centersHz = new Set([
      getEarCenterHz(sound, 'left'),
      getEarCenterHz(sound, 'right'),
    ]);
    return [...centersHz].map(formatFrequency).join(' / ');
  }

  function getTimerLabel(timerMin: number | null): string | null {
    return timerMin === null ? null : t('units.minutes', { count: timerMin });
  }

  return { ...createSoundLabels(t), getPitchLabel, getTimerLabel };
}
