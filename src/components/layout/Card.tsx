import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { PressableScale } from '../controls/PressableScale';

interface CardProps extends ViewProps {
  isActive?: boolean;
}

export function Card({ isActive, style, ...viewProps }: CardProps) {
  return (
    <View
      style={[styles.card, isActive && styles.active, style]}
      {...viewProps}
    />
  );
}

interface PressableCardProps extends ComponentProps<typeof PressableScale> {
  isActive?: boolean;
}

export function PressableCard({
  isActive,
  style,
  ...pressableProps
}: PressableCardProps) {
  return (
    <PressableScale
      style={[styles.card, isActive && styles.active, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
});
