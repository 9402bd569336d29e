import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { iconSizes, radii, spacing } from '../../theme/layout';
import { Icon, type IconName } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from './AppText';

interface BadgeProps {
  icon: IconName;
  label: string;
}

/** A small label that stays legible over artwork. */
export function Badge({ icon, label }: BadgeProps) {
  return (
    <Row gap={spacing.xs + spacing.xxs} style={styles.badge}>
      <Icon name={icon} size={iconSizes.sm} color={colors.warning} />
      <AppText variant="caption" weight="semiBold" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  label: { flexShrink: 1 },
});
