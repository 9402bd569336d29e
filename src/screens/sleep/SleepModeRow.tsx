import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { PlayDisc } from '../../components/playback/PlayDisc';
import { LinkRow } from '../../components/rows/LinkRow';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useSleepSummary } from './useSleepSummary';
import { useStartSleepMode } from './useStartSleepMode';

export function SleepModeRow() {
  const { t } = useTranslation();
  const summary = useSleepSummary();
  const startSleepMode = useStartSleepMode();
  const isActive = useIsCurrentOrigin('sleep');

  return (
    <LinkRow
      title={t('sleep.title')}
      subtitle={summary}
      leading={<Thumbnail subject="sleepReset" />}
      trailing={isActive ? undefined : <PlayDisc isPlaying={false} />}
      isActive={isActive}
      onPress={startSleepMode}
    />
  );
}
