import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../components/icons/Icon';
import { Card } from '../../components/layout/Card';
import { IconList } from '../../components/rows/IconList';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import {
  getIndicatedTiers,
  getRedFlags,
  type RedFlag,
  URGENCY_TIERS,
} from '../../domain/intake/redFlags';
import type { Intake } from '../../domain/schemas/intake';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { CardHeading } from './CardHeading';
import { TierCard } from './TierCard';
import { UrgentSigns } from './UrgentSigns';

const FLAG_ICONS: Record<RedFlag, IconName> = {
  oneSided: 'ear-outline',
  suddenOnset: 'flash-outline',
  hearingLoss: 'volume-low-outline',
  dizziness: 'sync-outline',
  pulsing: 'heart-outline',
  recentOnset: 'time-outline',
};

/** The user's red flags, the general advice and every tier. A tier that the answers point to comes first. */
export function DoctorAdvice({ intake }: { intake: Intake | null }) {
  const { t } = useTranslation();
  const flags = intake ? getRedFlags(intake) : [];
  const indicatedTiers = intake ? getIndicatedTiers(intake) : [];
  const hasFlags = flags.length > 0;

  return (
    <>
      <PageTitle
        title={t(hasFlags ? 'doctorAdvice.flaggedTitle' : 'doctorAdvice.title')}
        // Reassurance must not soften advice that is urgent for this user.
        subtitle={
          indicatedTiers.length === 0
            ? t('doctorAdvice.reassurance')
            : undefined
        }
      />
      <TierCard isIndicated tiers={indicatedTiers} />
      {hasFlags && (
        <Card style={styles.flagCard}>
          <AppText role="heading" weight="bold" color={colors.warning}>
            {t('doctorAdvice.flagsTitle')}
          </AppText>
          <IconList
            iconColor={colors.warning}
            items={flags.map(flag => ({
              icon: FLAG_ICONS[flag],
              text: t(`doctorAdvice.flag.${flag}`),
            }))}
          />
        </Card>
      )}
      <UrgentSigns
        tiers={URGENCY_TIERS.filter(tier => !indicatedTiers.includes(tier))}
      />
      <GeneralAdviceCard />
    </>
  );
}

function GeneralAdviceCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.generalCard}>
      <CardHeading
        icon="chatbubbles-outline"
        title={t('doctorAdvice.generalTitle')}
        color={colors.warning}
      />
      <AppText variant="label" weight="regular" color={colors.textBody}>
        {t('doctorAdvice.general')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  flagCard: { borderColor: colors.warningOutline },
  generalCard: { gap: spacing.xs },
});
