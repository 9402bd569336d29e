import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackOverride } from '../../hooks/useBackButton';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { createRange } from '../../utils/math';
import { AppText } from '../text/AppText';
import { Row } from './Row';
import { MAX_HEADER_TEXT_SCALE, ScreenHeader } from './ScreenHeader';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  /** Replaces the step count. */
  label?: string;
  /** Also handles Android's Back. */
  onBack(): void;
  /** A button after the step count. */
  trailing?: ReactNode;
}

/** The header of a screen with steps. */
export function StepHeader({
  stepIndex,
  stepCount,
  label,
  trailing,
  onBack,
}: StepHeaderProps) {
  const { t } = useTranslation();
  // After the first step, the iOS back swipe would discard the earlier ones.
  useBackOverride(onBack, stepIndex === 0);

  return (
    <ScreenHeader
      onBack={onBack}
      center={
        <Row gap={spacing.xs}>
          {createRange(stepCount).map(index => (
            <View
              key={index}
              style={[
                styles.segment,
                index <= stepIndex && styles.reachedSegment,
              ]}
            />
          ))}
        </Row>
      }
      trailing={
        <Row gap={spacing.sm}>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            maxScale={MAX_HEADER_TEXT_SCALE}
          >
            {label ??
              t('common.stepProgress', {
                stepNumber: stepIndex + 1,
                stepCount,
              })}
          </AppText>
          {trailing}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  reachedSegment: { backgroundColor: colors.accent },
});
