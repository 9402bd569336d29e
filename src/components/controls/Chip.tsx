import { StyleSheet, View } from 'react-native';
import type { LanguageCode } from '../../domain/language';
import { colors } from '../../theme/colors';
import { iconSizes, radii, sizes, spacing } from '../../theme/layout';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  /** Omit it for a button. */
  isSelected?: boolean;
  isCompact?: boolean;
  selectedColor?: string;
  language?: LanguageCode;
  onPress(): void;
}

export function Chip({
  label,
  role,
  icon,
  isSelected,
  isCompact = false,
  selectedColor = colors.accent,
  language,
  onPress,
}: ChipProps) {
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          isSelected && [styles.selected, { borderColor: selectedColor }],
        ]}
      >
        {icon && <Icon name={icon} size={iconSizes.sm} />}
        <AppText
          variant={isCompact ? 'caption' : 'label'}
          weight="semiBold"
          language={language}
          align="center"
          color={isSelected ? colors.textPrimary : colors.textBody}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  compact: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
});
