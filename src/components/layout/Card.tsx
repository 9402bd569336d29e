import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { colors, sleepColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { PressableScale } from '../controls/PressableScale';

interface CardProps extends ViewProps {
  isActive?: boolean;
}

/** Returns the colors that override all others in the sleep palette. */
function useSleepStyle(isActive = false) {
  return (
    usePalette() === 'sleep' && [styles.sleep, isActive && styles.sleepActive]
  );
}

export function Card({ isActive, style, ...viewProps }: CardProps) {
  const sleepStyle = useSleepStyle(isActive);
  return (
    <View
      style={[styles.card, isActive && styles.active, style, sleepStyle]}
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
  const sleepStyle = useSleepStyle(isActive);
  return (
    <PressableScale
      style={[styles.card, isActive && styles.active, style, sleepStyle]}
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
  sleep: {
    borderColor: sleepColors.outline,
    backgroundColor: sleepColors.surface,
  },
  sleepActive: { borderColor: sleepColors.textPrimary },
});
