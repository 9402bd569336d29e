import { useTranslation } from 'react-i18next';
import { SceneCard } from '../../components/artwork/SceneCard';
import { PlayDisc } from '../../components/playback/PlayDisc';
import { useIsPlaying } from '../../hooks/playback/usePlayback';
import { sizes } from '../../theme/layout';
import { useSleepSummary } from './useSleepSummary';
import { useStartSleepMode } from './useStartSleepMode';

export function SleepModeCard() {
  const { t } = useTranslation();
  const summary = useSleepSummary();
  const startSleepMode = useStartSleepMode();
  const isPlaying = useIsPlaying('sleep');

  return (
    <SceneCard
      subject="sleepReset"
      title={t('sleep.title')}
      subtitle={summary}
      trailing={
        <PlayDisc
          isPlaying={isPlaying}
          playingIcon="volume-medium"
          size={sizes.button}
        />
      }
      onPress={startSleepMode}
    />
  );
}
