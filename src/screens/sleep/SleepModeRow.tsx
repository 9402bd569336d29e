import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LinkRow } from '../../components/LinkRow';
import { PlayDisc } from '../../components/PlayDisc';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCurrentOrigin } from '../../hooks/usePlayback';
import { useReasonText } from '../player/playbackText';
import { useSoundLabels } from '../player/useSoundLabels';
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
      leading={<Thumbnail subject="sleep" />}
      trailing={isActive ? undefined : <PlayDisc isPlaying={false} />}
      isActive={isActive}
      onPress={startSleepMode}
    />
  );
}
