import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type { UrgencyTier } from '../../domain/intake/redFlags';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { CardHeading } from './CardHeading';

const TIER_HEADINGS = {
  emergency: { icon: 'alert-circle-outline', color: colors.error },
  today: { icon: 'time-outline', color: colors.error },
  twoWeeks: { icon: 'calendar-outline', color: colors.warning },
} as const;

interface TierCardProps {
  tiers: readonly UrgencyTier[];
  /** Highlights tiers that the user's answers point to. */
  isIndicated?: boolean;
}

export function TierCard({ tiers, isIndicated }: TierCardProps) {
  const { t } = useTranslation();
  if (tiers.length === 0) {
    return null;
  }
  const highlightStyle =
    tiers[0] === 'twoWeeks' ? styles.warningCard : styles.urgentCard;
  return (
    <Card style={[styles.card, isIndicated && highlightStyle]}>
      {tiers.map(tier => (
        <View key={tier} style={styles.tier}>
          <CardHeading
            {...TIER_HEADINGS[tier]}
            title={t(`doctorAdvice.${tier}.title`)}
          />
          <AppText variant="label" weight="regular" color={colors.textBody}>
            {t(`doctorAdvice.${tier}.message`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  urgentCard: {
    borderColor: colors.errorOutline,
    backgroundColor: colors.errorTint,
  },
  warningCard: {
    borderColor: colors.warningOutline,
    backgroundColor: colors.warningTint,
  },
  tier: { gap: spacing.xs },
});
