import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { PhoneLineView } from './PhoneLineView';
import { RegionRow } from './RegionRow';
import { useHelplines } from './useHelplines';

/** Keeps the numbers near the top: it has no artwork, and large text moves the introduction down. */
export function TalkToSomeoneScreen() {
  const { t } = useTranslation();
  const { region, crisisLines, emergencyLine } = useHelplines();
  const isLargeText = useIsLargeText();
  const introduction = (
    <AppText align="center" color={colors.textBody}>
      {t('talk.introduction')}
    </AppText>
  );

  return (
    <Screen header={<ScreenHeader title={t('talk.title')} />}>
      {!isLargeText && introduction}
      <RegionRow region={region} />
      <Card isActive>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          color={colors.accent}
        >
          {t('talk.crisisTitle')}
        </AppText>
        {crisisLines.map(line => (
          <PhoneLineView key={line.number} line={line} variant="primary" />
        ))}
        <AppText
          variant="label"
          weight="regular"
          align="center"
          color={colors.textBody}
        >
          {t(crisisLines.length > 0 ? 'talk.firstWords' : 'talk.noCrisisLine')}
        </AppText>
      </Card>
      <Card>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          color={colors.error}
        >
          {t('talk.emergencyTitle')}
        </AppText>
        {emergencyLine ? (
          <PhoneLineView
            key={emergencyLine.number}
            line={emergencyLine}
            variant="destructive"
          />
        ) : (
          <AppText
            variant="label"
            weight="regular"
            align="center"
            color={colors.textBody}
          >
            {t('talk.noEmergencyLine')}
          </AppText>
        )}
      </Card>
      {isLargeText && introduction}
    </Screen>
  );
}
