import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AxisLabels } from '../charts/AxisLabels';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Slider, type SliderProps } from './Slider';

interface LabeledSliderProps extends SliderProps {
  /** Spread under the track, from low to high. */
  axisLabels?: readonly string[];
}

/** A slider under its label and value. It holds the value during a drag, so its parent need not. */
export function LabeledSlider({
  axisLabels,
  value,
  onChange,
  onCommit,
  ...sliderProps
}: LabeledSliderProps) {
  const [dragValue, setDragValue] = useState<number | null>(null);
  const { label, color = colors.accent, formatValue } = sliderProps;
  const unsetLabel = dragValue === null ? sliderProps.unsetLabel : undefined;
  // A wrapped `unsetLabel` keeps its line during the first drag, so that the track stays under the finger.
  const isStacked = useIsLargeText() && sliderProps.unsetLabel !== undefined;

  function handleChange(nextValue: number) {
    setDragValue(nextValue);
    onChange?.(nextValue);
  }

  function handleCommit(nextValue: number) {
    setDragValue(null);
    onCommit(nextValue);
  }

  return (
    <View>
      <Row aria-hidden gap={0} justify="space-between" style={styles.labels}>
        <AppText
          variant="label"
          style={[styles.label, isStacked && styles.stackedLabel]}
        >
          {label}
        </AppText>
        <AppText
          variant="label"
          weight={unsetLabel ? 'regular' : 'semiBold'}
          color={unsetLabel ? colors.textSecondary : color}
        >
          {unsetLabel ?? formatValue(dragValue ?? value)}
        </AppText>
      </Row>
      <View style={styles.slider}>
        <Slider
          {...sliderProps}
          value={value}
          unsetLabel={unsetLabel}
          onChange={handleChange}
          onCommit={handleCommit}
        />
      </View>
      {axisLabels && <AxisLabels labels={axisLabels} />}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexWrap: 'wrap' },
  label: { flexShrink: 1, paddingEnd: spacing.sm },
  stackedLabel: { width: '100%' },
  // The touch target extends over the text above and below the track.
  slider: { zIndex: 1, marginVertical: -(spacing.sm + spacing.xxs) },
});
