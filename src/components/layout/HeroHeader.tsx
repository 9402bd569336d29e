import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { BottomFade } from '../artwork/BottomFade';
import { IconButtonFillContext } from '../controls/IconButton';

/** The content under compact artwork reaches the header soon after this offset. */
const DEFAULT_FADE_START_Y = 32;
/** The scroll distance over which the header becomes opaque. */
const FADE_DISTANCE = 32;

interface HeroHeaderProps extends PropsWithChildren {
  scrollOffsetY: SharedValue<number>;
  /** The scroll offset up to which the header is transparent. */
  fadeStartY?: number;
  backgroundColor?: string;
}

/** Lies over the artwork, and becomes opaque as the content scrolls under it. */
export function HeroHeader({
  scrollOffsetY,
  fadeStartY = DEFAULT_FADE_START_Y,
  backgroundColor = colors.background,
  children,
}: HeroHeaderProps) {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: clamp((scrollOffsetY.get() - fadeStartY) / FADE_DISTANCE, 0, 1),
  }));
  const fade = <BottomFade color={backgroundColor} startOffset={0} />;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.scrim, isShortScreen && styles.darkScrim]}>
        {fade}
      </View>
      <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]}>
        <View style={styles.fillEdge}>{fade}</View>
      </Animated.View>
      <IconButtonFillContext value={colors.scrim}>
        {children}
      </IconButtonFillContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  // Keeps the status bar legible over a bright sky.
  scrim: {
    ...StyleSheet.absoluteFill,
    opacity: 0.6,
    pointerEvents: 'none',
    transform: [{ scaleY: -1 }],
  },
  // On a short screen the title reaches the bright part of the artwork.
  darkScrim: { bottom: '-75%', opacity: 1 },
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  fillEdge: {
    position: 'absolute',
    start: 0,
    end: 0,
    // Overlaps the fill by 1 point, so that pixel rounding leaves no gap.
    bottom: 1 - spacing.lg,
    height: spacing.lg,
    transform: [{ scaleY: -1 }],
  },
});
