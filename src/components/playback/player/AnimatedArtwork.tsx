import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { usePlaybackState } from '../../../hooks/playback/usePlayback';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { isPlayingOrStarting } from '../../../playback/PlaybackState';
import type { ArtworkSubject } from '../../../theme/artwork';
import { Artwork } from '../../artwork/Artwork';

const CYCLE_DURATION_MS = 20_000;
const MAX_ZOOM = 0.08;
/** Less than the margin that `MAX_ZOOM` adds, so no edge comes into view. */
const MAX_SHIFT = 10;

/** Full-screen artwork that zooms slowly in and out while sound plays. */
export function AnimatedArtwork({ subject }: { subject: ArtworkSubject }) {
  const isPlaying = usePlaybackState(isPlayingOrStarting);
  const isVisible = useIsScreenVisible();
  const shouldAnimate = !useReducedMotion() && isPlaying && isVisible;
  const phaseCycles = useSharedValue(0);

  useEffect(() => {
    if (!shouldAnimate) {
      return;
    }
    // One full cycle from the current phase continues where a pause left off.
    const cycle = withTiming(phaseCycles.get() + 1, {
      duration: CYCLE_DURATION_MS,
      easing: Easing.linear,
    });
    phaseCycles.set(withRepeat(cycle, -1));
    return () => cancelAnimation(phaseCycles);
  }, [phaseCycles, shouldAnimate]);

  const zoomStyle = useAnimatedStyle(() => {
    const progress = Math.sin(Math.PI * phaseCycles.get()) ** 2;
    return {
      transform: [
        { translateX: MAX_SHIFT * progress },
        { scale: 1 + MAX_ZOOM * progress },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
      <Artwork subject={subject} composition="fullScreen" />
    </Animated.View>
  );
}
