import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { PressableCard } from '../layout/Card';
import { AppText } from '../text/AppText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

/** Fits the longest value in half the width of the smallest phone. */
const MAX_VALUE_SCALE = 1.75;

interface OptionTileProps {
  icon: IconName;
  label: string;
  /** Null while the option is off. It takes one line, so that the tile keeps its height. */
  value: string | null;
  /** Shown in the top end corner, such as a lock. */
  badge?: ReactNode;
  onPress(): void;
}

/** Shows the value of an option, and opens its sheet. */
export function OptionTile({
  icon,
  label,
  value,
  badge,
  onPress,
}: OptionTileProps) {
  const { t } = useTranslation();
  return (
    <PressableCard role="button" style={styles.tile} onPress={onPress}>
      <Icon
        name={icon}
        color={value === null ? colors.textSecondary : colors.accent}
      />
      <AppText
        variant="label"
        align="center"
        maxScale={MAX_VALUE_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value ?? t('common.off')}
      </AppText>
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {label}
      </AppText>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  badge: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});
