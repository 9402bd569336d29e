import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneWave } from '../../../components/charts/ToneWave';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Columns } from '../../../components/layout/Columns';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { AppText } from '../../../components/text/AppText';
import { PageTitle } from '../../../components/text/PageTitle';
import type { PitchEstimate } from '../../../domain/hearing/guidedMatch';
import {
  createMatchTone,
  type PitchMatch,
} from '../../../domain/hearing/pitchMatch';
import { useScreenSound } from '../../../hooks/playback/useScreenSound';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackOverride } from '../../../hooks/useBackButton';
import { useFormatters } from '../../../hooks/useLocale';
import type { StackScreenProps } from '../../../navigation/routes';
import { colors } from '../../../theme/colors';
import { MatchControls } from '../MatchControls';
import { PitchValue } from '../PitchValue';

interface MatchResultProps {
  match: PitchMatch;
  estimate: PitchEstimate;
  hasInaudibleAnswer: boolean;
  onRestart(): void;
}

export function MatchResult({
  match,
  estimate,
  hasInaudibleAnswer,
  onRestart,
}: MatchResultProps) {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();
  const navigation =
    useNavigation<StackScreenProps<'GuidedMatch'>['navigation']>();
  const { playSource, stopSound } = useScreenSound('guidedMatch');
  const [isCloseVisible, setIsCloseVisible] = useState(false);
  const tone = createMatchTone(match);
  const { frequencyHz, lowHz, highHz, isInconsistent } = estimate;
  useAnnouncement(
    joinDetails([t('guidedMatch.resultTitle'), formatFrequency(frequencyHz)]),
  );

  function requestClose() {
    stopSound();
    setIsCloseVisible(true);
  }
  useBackOverride(requestClose);

  return (
    <HeroScreen
      isCompact
      subject="chimes"
      header={<ScreenHeader backIcon="close" onBack={requestClose} />}
      footer={
        <MatchControls
          match={match}
          origin="guidedMatch"
          onPlay={() => playSource({ kind: 'tone', tone })}
          onStop={stopSound}
          onSaved={() => navigation.popTo('Tabs', { screen: 'Sounds' })}
        />
      }
    >
      <PageTitle title={t('guidedMatch.resultTitle')} />
      <Card>
        <ToneWave frequencyHz={frequencyHz} />
        <PitchValue frequencyHz={frequencyHz} />
        <AppText align="center" color={colors.textSecondary}>
          {t('guidedMatch.range', {
            low: formatFrequency(lowHz),
            high: formatFrequency(highHz),
          })}
        </AppText>
      </Card>
      {isInconsistent && <Notice message={t('guidedMatch.inconsistent')} />}
      {hasInaudibleAnswer && <Notice message={t('guidedMatch.someUnheard')} />}
      <Columns>
        <Button
          variant="secondary"
          label={t('guidedMatch.fineTune')}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Tune',
              params: { matchedTone: tone },
            })
          }
        />
        <Button
          variant="secondary"
          label={t('guidedMatch.restart')}
          onPress={onRestart}
        />
      </Columns>
      <ConfirmDialog
        isDestructive
        isVisible={isCloseVisible}
        title={t('guidedMatch.close.title')}
        message={t('guidedMatch.close.message')}
        confirmLabel={t('guidedMatch.close.confirm')}
        onConfirm={navigation.goBack}
        onDismiss={() => setIsCloseVisible(false)}
      />
    </HeroScreen>
  );
}
