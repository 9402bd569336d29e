import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { PlayDisc } from '../../components/playback/PlayDisc';
import { LinkRow } from '../../components/rows/LinkRow';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useReasonText } from '../../hooks/playback/usePlaybackText';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { useStartSleepMode } from './useStartSleepMode';

export function SleepModeRow() {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getSoundName, getTimerLabel } = useSoundLabels();
  const startSleepMode = useStartSleepMode();
  const presets = useAppData(data => data.presets);
  const selection = useAppData(data => data.settings.sleepSelection);
  const isActive = useIsCurrentOrigin('sleep');
  const statusText = useReasonText() ?? t('player.title');
  const timerText = getTimerLabel(selection.timerMin) ?? t('sleep.allNight');

  return (
    <LinkRow
      title={t('sleep.title')}
      subtitle={joinDetails([
        getSoundName(selection, presets),
        isActive ? statusText : timerText,
      ])}
      leading={<Thumbnail subject="sleepReset" />}
      trailing={isActive ? undefined : <PlayDisc isPlaying={false} />}
      isActive={isActive}
      onPress={startSleepMode}
    />
  );
}
