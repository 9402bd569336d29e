import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Thumbnail } from '../../../components/artwork/Thumbnail';
import { IconDisc } from '../../../components/icons/IconDisc';
import type { ProgramId } from '../../../domain/schemas/program';
import { useIsShortScreen } from '../../../hooks/useBreakpoints';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { createRange } from '../../../utils/math';

const RING_SIZES = { regular: 232, small: 152 };
const SCENE_SIZE_RATIO = 0.82;
const REVEAL_DELAY_MS = 250;
const REVEAL_DURATION_MS = 1200;

// In the units of a 100 × 100 view box.
const RADIUS = 48;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const STROKE_WIDTH = 3.2;
const SEGMENT_GAP = 5.5;

interface DayRingProps {
  programId: ProgramId;
  doneCount: number;
  dayCount: number;
}

/**
 * The program's scene in a ring with one segment per day. The newest segment
 * fades in while one ripple spreads. With reduced motion, Reanimated skips to the end.
 */
export function DayRing({ programId, doneCount, dayCount }: DayRingProps) {
  const size = RING_SIZES[useIsShortScreen() ? 'small' : 'regular'];
  const revealProgress = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: revealProgress.get(),
  }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(revealProgress.get(), [0, 0.3, 1], [0, 1, 0]),
    transform: [{ scale: interpolate(revealProgress.get(), [0, 1], [1, 1.3]) }],
  }));

  useEffect(() => {
    revealProgress.set(
      withDelay(
        REVEAL_DELAY_MS,
        withTiming(1, {
          duration: REVEAL_DURATION_MS,
          easing: Easing.out(Easing.quad),
        }),
      ),
    );
  }, [revealProgress]);

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Animated.View style={[styles.ripple, rippleStyle]} />
      <Thumbnail isRound subject={programId} size={size * SCENE_SIZE_RATIO} />
      <Segments count={dayCount} dayCount={dayCount} color={colors.track} />
      <Segments
        count={doneCount - 1}
        dayCount={dayCount}
        color={colors.success}
      />
      <Animated.View style={[styles.revealedLayer, revealStyle]}>
        <Segments
          count={doneCount}
          dayCount={dayCount}
          color={colors.success}
        />
        <IconDisc
          name="checkmark"
          color={colors.onInverseSurface}
          backgroundColor={colors.success}
        />
      </Animated.View>
    </View>
  );
}

interface SegmentsProps {
  count: number;
  dayCount: number;
  color: string;
}

/** Draws the first `count` of `dayCount` segments, clockwise from the top. */
function Segments({ count, dayCount, color }: SegmentsProps) {
  const length = CIRCUMFERENCE / dayCount - SEGMENT_GAP;
  const startAngleDeg = -90 + (180 * SEGMENT_GAP) / CIRCUMFERENCE;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {createRange(count).map(index => (
          <Circle
            key={index}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${startAngleDeg + (360 * index) / dayCount})`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ripple: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
  revealedLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
  },
});
