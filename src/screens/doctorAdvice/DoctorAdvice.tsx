import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/icons/Icon';
import { Card } from '../../components/layout/Card';
import { IconList } from '../../components/rows/IconList';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import {
  getIndicatedTiers,
  getRedFlags,
  type RedFlag,
  type UrgencyTier,
} from '../../domain/intake/redFlags';
import type { Intake } from '../../domain/schemas/intake';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const TIERS: UrgencyTier[] = ['today', 'emergency'];

const FLAG_ICONS: Record<RedFlag, IconName> = {
  oneSided: 'ear-outline',
  suddenOnset: 'flash-outline',
  hearingLoss: 'volume-low-outline',
  dizziness: 'sync-outline',
  pulsing: 'heart-outline',
  recentOnset: 'time-outline',
};

/** The user's red flags and both urgent tiers. A tier that the answers point to comes first. */
export function DoctorAdvice({ intake }: { intake: Intake | null }) {
  const { t } = useTranslation();
  const flags = intake ? getRedFlags(intake) : [];
  const indicatedTiers = intake ? getIndicatedTiers(intake) : [];
  const otherTiers = TIERS.filter(tier => !indicatedTiers.includes(tier));
  const hasFlags = flags.length > 0;

  return (
    <>
      <PageTitle
        title={t(hasFlags ? 'doctorAdvice.flaggedTitle' : 'doctorAdvice.title')}
      />
      <TierCard isIndicated tiers={indicatedTiers} />
      <Card style={styles.flagCard}>
        <AppText role="heading" weight="semiBold" color={colors.warning}>
          {t(
            hasFlags ? 'doctorAdvice.flagsTitle' : 'doctorAdvice.generalTitle',
          )}
        </AppText>
        {hasFlags ? (
          <IconList
            iconColor={colors.warning}
            items={flags.map(flag => ({
              icon: FLAG_ICONS[flag],
              text: t(`doctorAdvice.flag.${flag}`),
            }))}
          />
        ) : (
          <AppText color={colors.textBody}>{t('doctorAdvice.general')}</AppText>
        )}
      </Card>
      <TierCard tiers={otherTiers} />
    </>
  );
}

interface TierCardProps {
  tiers: UrgencyTier[];
  isIndicated?: boolean;
}

function TierCard({ tiers, isIndicated }: TierCardProps) {
  const { t } = useTranslation();
  if (tiers.length === 0) {
    return null;
  }
  return (
    <Card style={isIndicated && styles.indicatedCard}>
      {tiers.map(tier => (
        <View key={tier} style={styles.tier}>
          <AppText role="heading" weight="semiBold" color={colors.error}>
            {t(`doctorAdvice.${tier}.title`)}
          </AppText>
          <AppText variant="label" weight="regular" color={colors.textBody}>
            {t(`doctorAdvice.${tier}.message`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  flagCard: { borderColor: colors.warningOutline },
  indicatedCard: {
    borderColor: colors.errorOutline,
    backgroundColor: colors.errorTint,
  },
  tier: { gap: spacing.xs },
});
