import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { createRange } from '../../utils/math';
import { AppText } from '../text/AppText';
import { Row } from './Row';
import { MAX_HEADER_TEXT_SCALE, ScreenHeader } from './ScreenHeader';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  /** Also handles Android's Back. */
  onBack(): void;
  /** A button after the step count. */
  trailing?: ReactNode;
}

/** The header of a screen with steps. */
export function StepHeader({
  stepIndex,
  stepCount,
  trailing,
  onBack,
}: StepHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstStep = stepIndex === 0;
  useBackButton(useIsFocused(), onBack);

  // The iOS back swipe would close the screen and discard the earlier steps.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: isFirstStep });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isFirstStep, navigation]);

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
            {t('common.stepProgress', { stepNumber: stepIndex + 1, stepCount })}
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
