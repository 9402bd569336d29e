import { useTranslation } from 'react-i18next';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useReasonText } from '../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { useSleepSoundName } from './useSleepSoundName';

/** Returns the sound of Sleep Mode with its timer, or with its status once it has started. */
export function useSleepSummary(): string {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getTimerLabel } = useSoundLabels();
  const name = useSleepSoundName();
  const timerMin = useAppData(data => data.settings.sleepSelection.timerMin);
  const isActive = useIsCurrentOrigin('sleep');
  const statusText = useReasonText() ?? t('player.title');
  const timerText = getTimerLabel(timerMin) ?? t('sleep.allNight');
  return joinDetails([name, isActive ? statusText : timerText]);
}
