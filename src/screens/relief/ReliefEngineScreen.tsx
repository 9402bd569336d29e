import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VolumeSlider } from '../../components/VolumeSlider';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { updateSettings } from '../../state/settingsActions';
import { colors } from '../../theme/colors';
import { PlaybackNotice } from '../player/PlaybackNotice';
import { CandidateCard } from './CandidateCard';
import { ExcludedSounds } from './ExcludedSounds';
import { ReliefRanking } from './ReliefRanking';
import { useReliefComparison } from './useReliefComparison';

export function ReliefEngineScreen() {
  const { t } = useTranslation();
  const volume = useAppData(data => data.settings.reliefVolume);
  const saveSettings = useAction(updateSettings);
  const comparison = useReliefComparison();
  const { pair } = comparison;

  return (
    <Screen header={<ScreenHeader title={t('relief.title')} />}>
      {pair ? (
        <>
          <AppText
            variant="label"
            weight="regular"
            align="center"
            color={colors.textSecondary}
          >
            {t('relief.question')}
          </AppText>
          <PlaybackNotice origin="reliefEngine" />
          <Columns>
            <CandidateCard
              side="a"
              noiseType={pair[0]}
              otherType={pair[1]}
              comparison={comparison}
            />
            <CandidateCard
              side="b"
              noiseType={pair[1]}
              otherType={pair[0]}
              comparison={comparison}
            />
          </Columns>
          <VolumeSlider
            label={t('common.volume')}
            value={volume}
            onChange={comparison.previewVolume}
            onCommit={reliefVolume => saveSettings({ reliefVolume })}
          />
          <ReliefRanking />
        </>
      ) : (
        <EmptyState
          subject="relief"
          title={t('relief.tooFewTitle')}
          message={t('relief.tooFewMessage')}
        />
      )}

      <ExcludedSounds />
    </Screen>
  );
}
