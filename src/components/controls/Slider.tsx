import NativeSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  I18nManager,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { usePalette, usePaletteColor } from '../../hooks/usePalette';
import { colors, sleepColors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import { clamp } from '../../utils/math';

const THUMB_SIZE = 24;
/** Below the 10 points at which iOS begins to scroll. */
const MAX_TAP_DISTANCE = 8;
// Android multiplies the track color by the opacity of its own drawable.
const TRACK_COLORS = Platform.select({
  android: { default: colors.textSecondary, sleep: sleepColors.textSecondary },
  default: { default: colors.track, sleep: sleepColors.outline },
});
// Android draws the fill over the track, and iOS beside it.
const UNSET_FILL_COLOR = Platform.select({
  android: colors.transparent,
  default: colors.track,
});
const THUMB_COLORS = {
  default: colors.inverseSurface,
  sleep: sleepColors.textSecondary,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  value: number;
  minimumValue?: number;
  maximumValue?: number;
  /** The thumb stops here, before the end of the track. */
  upperLimit?: number;
  step: number;
  /** The change per screen reader gesture. Defaults to `step`. */
  accessibilityStep?: number;
  color?: string;
  /** Marks the slider as not set yet, and replaces its value text. `value` must then be the middle of the track. */
  unsetLabel?: string;
  formatValue(value: number): string;
  /** Called on every movement. */
  onChange?(value: number): void;
  /** Called on release. */
  onCommit(value: number): void;
}

/** A slider without visible text. It runs left to right in every language. */
export function Slider({
  label,
  value,
  minimumValue = 0,
  maximumValue = 1,
  upperLimit = maximumValue,
  step,
  accessibilityStep = step,
  color = colors.accent,
  unsetLabel,
  formatValue,
  onChange,
  onCommit,
}: SliderProps) {
  // Sending values back to the native slider during a drag makes its thumb jump.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const touchRef = useRef({ startY: 0, currentY: 0 });
  const palette = usePalette();
  const fillColor = usePaletteColor(color, 'textSecondary');
  const isUnset = unsetLabel !== undefined;

  /** Removes the float32 error of native events. */
  function normalizeValue(rawValue: number): number {
    return clamp(Number(rawValue.toFixed(6)), minimumValue, upperLimit);
  }

  function handleTouchStart({ nativeEvent: { pageY } }: GestureResponderEvent) {
    touchRef.current = { startY: pageY, currentY: pageY };
  }

  function handleTouchMove({ nativeEvent: { pageY } }: GestureResponderEvent) {
    touchRef.current.currentY = pageY;
  }

  function handleSlidingComplete(rawValue: number) {
    setDragStartValue(null);
    // iOS also completes a touch on the thumb that became a scroll, which must not set the slider.
    const { startY, currentY } = touchRef.current;
    const isScroll =
      rawValue === value && Math.abs(currentY - startY) > MAX_TAP_DISTANCE;
    if (!(isUnset && isScroll)) {
      onCommit(normalizeValue(rawValue));
    }
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextValue = isUnset
      ? value
      : normalizeValue(value + direction * accessibilityStep);
    onChange?.(nextValue);
    onCommit(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      // Android accepts only integers here.
      aria-valuemin={0}
      aria-valuemax={Math.round((maximumValue - minimumValue) / step)}
      aria-valuenow={Math.round((value - minimumValue) / step)}
      aria-valuetext={unsetLabel ?? formatValue(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={styles.container}
      onAccessibilityAction={handleAccessibilityAction}
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          // Both platforms mirror the native slider in a right-to-left layout.
          inverted={I18nManager.getConstants().isRTL}
          value={dragStartValue ?? value}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          upperLimit={upperLimit}
          step={step}
          minimumTrackTintColor={isUnset ? UNSET_FILL_COLOR : fillColor}
          maximumTrackTintColor={TRACK_COLORS[palette]}
          thumbTintColor={
            isUnset ? colors.surfaceElevated : THUMB_COLORS[palette]
          }
          thumbSize={THUMB_SIZE}
          style={styles.slider}
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={rawValue => onChange?.(normalizeValue(rawValue))}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
      {isUnset && <View style={styles.unsetThumb} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', height: sizes.touchTarget },
  unsetThumb: {
    position: 'absolute',
    alignSelf: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2 * sizes.border,
    borderColor: colors.textSecondary,
    pointerEvents: 'none',
  },
  // The iOS slider has a fixed height. A row stretches the Android one to the touch target.
  slider: Platform.select({
    ios: {},
    default: { flexDirection: 'row', height: sizes.touchTarget },
  }),
});
