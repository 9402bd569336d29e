import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { AppText } from '../../components/text/AppText';
import { useVolume } from '../../hooks/playback/useVolume';
import { colors } from '../../theme/colors';
import { CandidateCard } from './CandidateCard';
import { ExcludedSounds } from './ExcludedSounds';
import { ReliefRanking } from './ReliefRanking';
import { useReliefComparison } from './useReliefComparison';

export function ReliefEngineScreen() {
  const { t } = useTranslation();
  const volumeProps = useVolume('reliefEngine');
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
          <VolumeSlider {...volumeProps} label={t('common.volume')} />
          <ReliefRanking />
        </>
      ) : (
        <EmptyState
          subject="habituation"
          title={t('relief.tooFewTitle')}
          message={t('relief.tooFewMessage')}
        />
      )}

      <ExcludedSounds />
    </Screen>
  );
}
