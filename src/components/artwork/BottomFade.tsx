import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface BottomFadeProps {
  color: string;
  /** Where the fade starts, as a fraction of the parent's height. */
  startOffset: number;
}

/** Covers its parent with a gradient from transparent to `color`. */
export const BottomFade = memo(function Fade({
  color,
  startOffset,
}: BottomFadeProps) {
  const gradientId = useId();
  return (
    // Android draws an SVG into a bitmap of its size, so it covers only the gradient.
    <View
      aria-hidden
      style={[styles.container, { top: `${100 * startOffset}%` }]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={0.98} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
