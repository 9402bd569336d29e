import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { LockIcon } from '../icons/LockIcon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; isLocked?: boolean }[];
  selectedValue: Value;
  isAlwaysLtr?: boolean;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  isAlwaysLtr,
  onSelect,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      isAlwaysLtr={isAlwaysLtr}
      style={[styles.track, isLargeText && styles.wrappingTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={[
              styles.segment,
              isLargeText ? styles.wrappingSegment : styles.equalWidth,
              isSelected && styles.selected,
            ]}
            onPress={() => onSelect(option.value)}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? colors.textPrimary : colors.textSecondary}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.isLocked && <LockIcon />}
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'stretch',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    // The hit slop covers the track's padding, which completes the touch target.
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.sheet,
  },
  equalWidth: { flex: 1 },
  wrappingSegment: {
    flexGrow: 1,
    minWidth: '50%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
