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
import type { PacerPhase } from '../../domain/exercises/pacer';
import { radii } from '../../theme/layout';
import type { PacerColors } from '../../theme/pacerColors';

const MAX_DIAMETER = 330;
/** The expansion at the end of each phase. */
const TARGET_EXPANSIONS: Record<PacerPhase, number> = {
  inhale: 1,
  exhale: 0,
  prepare: 1,
  tense: 0,
  release: 1,
  rest: 1,
};
/** The scales at an expansion of 0 and of 1. */
const RING_SCALE_RANGE = [0.7, 1];
const CIRCLE_SCALE_RANGE = [0.8, 1];

interface PacerCircleProps extends PropsWithChildren {
  phase: PacerPhase;
  phaseRemainingSec: number;
  colors: PacerColors;
  isRunning: boolean;
  isCompact: boolean;
}

/** Grows and shrinks with the phases behind `children`. It stays still under reduced motion. */
export function PacerCircle({
  phase,
  phaseRemainingSec,
  colors,
  isRunning,
  isCompact,
  children,
}: PacerCircleProps) {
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
      withTiming(TARGET_EXPANSIONS[phase], {
        duration: getRemainingMs(),
        easing: Easing.inOut(Easing.sin),
      }),
    );
    return () => cancelAnimation(expansion);
  }, [expansion, isMotionReduced, isRunning, phase]);

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Animated.View
        style={[
          styles.outerRing,
          { backgroundColor: colors.outerRing },
          ringStyle,
        ]}
      >
        <View
          style={[styles.innerRing, { backgroundColor: colors.innerRing }]}
        />
      </Animated.View>
      <Animated.View aria-hidden style={[styles.circle, circleStyle]}>
        <GradientCircle colors={colors} />
      </Animated.View>
      <View style={styles.label}>{children}</View>
    </View>
  );
}

const GradientCircle = memo(function CircleImage({
  colors,
}: {
  colors: PacerColors;
}) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx="36%" cy="28%" r="80%">
          <Stop offset={0} stopColor={colors.circleHighlight} />
          <Stop offset={0.65} stopColor={colors.circle} />
          <Stop offset={1} stopColor={colors.circleEdge} />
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
  },
  innerRing: {
    position: 'absolute',
    inset: '8%',
    borderRadius: radii.pill,
  },
  circle: { position: 'absolute', inset: '16%' },
  label: { alignItems: 'center', width: '54%' },
});
