import {
  memo,
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useId,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { BreathingState } from '../../domain/exercises/breathing';
import { breathingColors } from '../../theme/breathingColors';
import { radii } from '../../theme/layout';

const MAX_DIAMETER = 330;
/** The scales after an exhale and after an inhale. */
const RING_SCALE_RANGE = [0.7, 1];
const CIRCLE_SCALE_RANGE = [0.8, 1];

interface BreathingCircleProps
  extends
    PropsWithChildren,
    Pick<BreathingState, 'phase' | 'phaseRemainingSec'> {
  isRunning: boolean;
  isCompact: boolean;
}

/** Grows and shrinks with the breath behind `children`. It stays still under reduced motion. */
export function BreathingCircle({
  phase,
  phaseRemainingSec,
  isRunning,
  isCompact,
  children,
}: BreathingCircleProps) {
  const isMotionReduced = useReducedMotion();
  const expansion = useSharedValue(isMotionReduced ? 1 : 0);
  const ringStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(expansion.get(), [0, 1], RING_SCALE_RANGE) },
    ],
  }));
  const circleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(expansion.get(), [0, 1], CIRCLE_SCALE_RANGE) },
    ],
  }));
  const getRemainingMs = useEffectEvent(() => phaseRemainingSec * 1000);

  useEffect(() => {
    if (!isRunning || isMotionReduced) {
      return;
    }
    expansion.set(
      withTiming(phase === 'inhale' ? 1 : 0, {
        duration: getRemainingMs(),
        easing: Easing.inOut(Easing.sin),
      }),
    );
    return () => cancelAnimation(expansion);
  }, [expansion, isMotionReduced, isRunning, phase]);

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Animated.View style={[styles.outerRing, ringStyle]}>
        <View style={styles.innerRing} />
      </Animated.View>
      <Animated.View aria-hidden style={[styles.circle, circleStyle]}>
        <GradientCircle />
      </Animated.View>
      <View style={styles.label}>{children}</View>
    </View>
  );
}

const GradientCircle = memo(function CircleImage() {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx="36%" cy="28%" r="80%">
          <Stop offset={0} stopColor={breathingColors.circleHighlight} />
          <Stop offset={0.65} stopColor={breathingColors.circle} />
          <Stop offset={1} stopColor={breathingColors.circleEdge} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '92%',
    maxWidth: MAX_DIAMETER,
    maxHeight: MAX_DIAMETER,
    aspectRatio: 1,
  },
  compactContainer: { width: '60%' },
  outerRing: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: breathingColors.outerRing,
  },
  innerRing: {
    position: 'absolute',
    inset: '8%',
    borderRadius: radii.pill,
    backgroundColor: breathingColors.innerRing,
  },
  circle: { position: 'absolute', inset: '16%' },
  label: { alignItems: 'center', width: '54%' },
});
