import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroScreen } from '../../components/HeroScreen';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ToneWave } from '../../components/ToneWave';
import type { PitchEstimate } from '../../domain/guidedMatch/guidedMatch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/colors';
import { PitchValue } from '../tune/PitchValue';

interface MatchResultProps {
  estimate: PitchEstimate;
  onAccept(): void;
  onRestart(): void;
}

export function MatchResult({
  estimate,
  onAccept,
  onRestart,
}: MatchResultProps) {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();
  const { frequencyHz, lowHz, highHz, isInconsistent } = estimate;
  useAnnouncement(
    joinDetails([t('guidedMatch.resultTitle'), formatFrequency(frequencyHz)]),
  );

  return (
    <HeroScreen
      subject="narrowband"
      header={<ScreenHeader backIcon="close" />}
      footer={
        <>
          <Button label={t('guidedMatch.fineTune')} onPress={onAccept} />
          <Button
            variant="text"
            label={t('guidedMatch.restart')}
            onPress={onRestart}
          />
        </>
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
    </HeroScreen>
  );
}
