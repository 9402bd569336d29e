import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { VolumeSlider } from '../../components/playback/VolumeSlider';
import { PageTitle } from '../../components/text/PageTitle';
import { SectionHeader } from '../../components/text/SectionHeader';
import type { EarSelection } from '../../domain/hearing/tone';
import { hasMatchedPitch } from '../../domain/sound/tuning';
import { useAppData } from '../../hooks/useAppData';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';
import { ArticleRow } from '../learn';
import { MatchControls } from './MatchControls';
import { PitchCard } from './PitchCard';
import { useToneEditor } from './useToneEditor';

const EAR_SELECTIONS: EarSelection[] = ['both', 'left', 'right'];

export function TuneScreen({ navigation, route }: TabScreenProps<'Tune'>) {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const isMatched = useAppData(data => hasMatchedPitch(data.profile));
  const {
    draft,
    match,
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
      footer={
        <MatchControls
          match={match}
          origin="tune"
          onPlay={playTone}
          onStop={stopTone}
          onSaved={() => navigation.navigate('Sounds')}
        />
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
      <Button
        variant="text"
        icon="sparkles-outline"
        label={t('tune.guided')}
        style={styles.guidedButton}
        onPress={() =>
          navigation.navigate('GuidedMatch', { tone, pitches: draft.pitches })
        }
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
      {!isMatched && (
        <>
          <SectionHeader title={t('tune.beforeYouStart')} />
          <ArticleRow articleId="hearingAids" />
          <ArticleRow articleId="soundSensitivity" />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  guidedButton: { marginVertical: -spacing.sm },
  toneCard: { paddingBottom: spacing.sm },
});
