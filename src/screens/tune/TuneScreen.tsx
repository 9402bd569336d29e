import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { PlayButton } from '../../components/playback/PlayButton';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { PageTitle } from '../../components/text/PageTitle';
import type { EarSelection } from '../../domain/hearing/tone';
import { useIsPlaying } from '../../hooks/playback/usePlayback';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import type { TabScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/layout';
import { PitchCard } from './PitchCard';
import { SaveMatchButton } from './SaveMatchButton';
import { useToneEditor } from './useToneEditor';

const EAR_SELECTIONS: EarSelection[] = ['both', 'left', 'right'];

export function TuneScreen({ navigation, route }: TabScreenProps<'Tune'>) {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const isPlaying = useIsPlaying('tune');
  const {
    draft,
    tone,
    updateDraft,
    setPitch,
    previewTone,
    playTone,
    stopTone,
  } = useToneEditor(route.params?.matchedTone);

  function selectEar(ear: EarSelection) {
    if (ear === 'both') {
      updateDraft({ ear });
    } else {
      requirePremium(() => updateDraft({ ear }));
    }
  }

  return (
    <Screen
      isFooterAlwaysFixed
      footer={
        <>
          <PlaybackNotice origin="tune" />
          <Row>
            <PlayButton
              size={sizes.button}
              playingIcon="stop"
              isPlaying={isPlaying}
              label={t(isPlaying ? 'tune.stopTone' : 'tune.playTone')}
              onPress={isPlaying ? stopTone : playTone}
            />
            <SaveMatchButton match={draft} />
          </Row>
        </>
      }
    >
      <PageTitle title={t('tabs.Tune')} subtitle={t('tune.subtitle')} />
      <SegmentedControl
        isAlwaysLtr
        label={t('tune.ear')}
        options={EAR_SELECTIONS.map(ear => ({
          value: ear,
          label: t(`tune.ears.${ear}`),
          isLocked: ear !== 'both' && !isPremium,
        }))}
        selectedValue={tone.ear}
        onSelect={selectEar}
      />
      <PitchCard
        frequencyHz={tone.frequencyHz}
        onChange={frequencyHz => previewTone({ frequencyHz })}
        onCommit={setPitch}
      />
      <Card style={styles.toneCard}>
        <SegmentedControl
          label={t('tune.toneType')}
          options={[
            { value: 'pure', label: t('tune.pureTone') },
            {
              value: 'narrowband',
              label: t('sound.noiseShortName.narrowband'),
            },
          ]}
          selectedValue={tone.toneType}
          onSelect={toneType => updateDraft({ toneType })}
        />
        <VolumeSlider
          label={t('tune.loudness')}
          value={tone.volume}
          onChange={volume => previewTone({ volume })}
          onCommit={volume => updateDraft({ volume })}
        />
      </Card>
      <Button
        variant="text"
        icon="sparkles-outline"
        label={t('tune.guided')}
        onPress={() => navigation.navigate('GuidedMatch', { tone })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toneCard: { paddingBottom: spacing.sm },
});
