import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { colors } from '../../theme/colors';

const RING_THICKNESS = 4;

interface ProgressRingProps extends PropsWithChildren {
  /** In [0, 1]. */
  progress: number;
  size: number;
  color?: string;
  trackColor?: string;
}

/** A decorative ring around `children`. */
export function ProgressRing({
  progress,
  size,
  color = colors.success,
  trackColor = colors.control,
  children,
}: ProgressRingProps) {
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Circle
          animated={false}
          progress={progress}
          size={size}
          thickness={RING_THICKNESS}
          borderWidth={0}
          strokeCap={progress > 0 ? 'round' : 'butt'}
          color={color}
          unfilledColor={trackColor}
          fill="none"
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
