import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { TouchDelay } from '../../components/layout/TouchDelay';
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
          <View>
            <Columns>
              <CandidateCard
                side="a"
                choice={pair[0]}
                otherChoice={pair[1]}
                comparison={comparison}
              />
              <CandidateCard
                side="b"
                choice={pair[1]}
                otherChoice={pair[0]}
                comparison={comparison}
              />
            </Columns>
            <Button
              variant="secondary"
              label={t('relief.same')}
              onPress={comparison.skipPair}
            />
            <TouchDelay key={comparison.roundNumber} />
          </View>
          <VolumeSlider {...volumeProps} label={t('common.volume')} />
          <ReliefRanking />
        </>
      ) : (
        <EmptyState
          subject="ocean"
          title={t('relief.tooFewTitle')}
          message={t('relief.tooFewMessage')}
        />
      )}

      <ExcludedSounds />
    </Screen>
  );
}
