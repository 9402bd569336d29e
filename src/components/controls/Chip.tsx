import { StyleSheet, View } from 'react-native';
import type { LanguageCode } from '../../domain/language';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from '../text/AppText';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  selectedColor?: string;
  language?: LanguageCode;
  onPress(): void;
}

export function Chip({
  label,
  role,
  isSelected,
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
      <View style={[styles.chip, isSelected && { borderColor: selectedColor }]}>
        <AppText
          variant="label"
          language={language}
          align="center"
          color={isSelected ? selectedColor : colors.textSecondary}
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
});
