import { useTranslation } from 'react-i18next';
import { ToneWave } from '../../../components/charts/ToneWave';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { AppText } from '../../../components/text/AppText';
import { PageTitle } from '../../../components/text/PageTitle';
import type { PitchEstimate } from '../../../domain/hearing/guidedMatch';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { PitchValue } from '../PitchValue';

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
