import {
  memo,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { PaletteContext, usePalette } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { motion } from '../../theme/motion';
import { TouchDelay } from '../layout/TouchDelay';
import { RegisterOverlayContext } from './OverlayHost';

/** Keeps an enlarged title from taking the space of the content. */
export const MAX_OVERLAY_TITLE_SCALE = 1.4;

export interface OverlayControlProps {
  isVisible: boolean;
  /** Called on a tap outside, on Android's Back and on the screen reader's escape gesture. */
  onDismiss(): void;
}

interface OverlayProps extends OverlayControlProps, PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  placement: 'bottom' | 'center';
}

/** Skips every render while closing, so the animation shows the last visible content. */
const OverlayContent = memo(
  ({ children }: PropsWithChildren<{ isVisible: boolean }>) => children,
  (_previousProps, { isVisible }) => !isVisible,
);

/**
 * The base of sheets and dialogs. It uses a portal rather than a native modal,
 * because iOS cannot present a picker or a share sheet while a modal is closing.
 */
export function Overlay({ children, ...layerProps }: OverlayProps) {
  const { isVisible } = layerProps;
  const palette = usePalette();
  const [isMounted, setIsMounted] = useState(isVisible);

  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  // An overlay cannot avoid a keyboard that opened before it mounted.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  // The closing layer covers the screen for the whole touch delay, which outlasts its animation.
  const isClosing = isMounted && !isVisible;
  useEffect(() => {
    if (!isClosing) {
      return;
    }
    const timeoutId = setTimeout(
      () => setIsMounted(false),
      motion.touchDelayMs,
    );
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  return isMounted ? (
    <Portal>
      <OverlayLayer {...layerProps}>
        {/* A portal does not inherit context. */}
        <PaletteContext value={palette}>
          <OverlayContent isVisible={isVisible}>{children}</OverlayContent>
        </PaletteContext>
      </OverlayLayer>
    </Portal>
  ) : null;
}

function OverlayLayer({
  isVisible,
  label,
  placement,
  onDismiss,
  children,
}: OverlayProps) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const registerOverlay = useContext(RegisterOverlayContext);
  const openProgress = useSharedValue(0);
  const justifyContent = placement === 'bottom' ? 'flex-end' : 'center';

  useBackButton(isVisible, onDismiss);
  useAnnouncement(isVisible ? label : null);
  useEffect(
    () => (isVisible ? registerOverlay?.() : undefined),
    [isVisible, registerOverlay],
  );
  useEffect(() => {
    const duration = isVisible ? motion.overlayOpenMs : motion.overlayCloseMs;
    openProgress.set(
      withTiming(isVisible ? 1 : 0, {
        duration,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isVisible, openProgress]);

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
  }));
  const contentStyle = useAnimatedStyle(() =>
    placement === 'bottom'
      ? { transform: [{ translateY: (1 - openProgress.get()) * windowHeight }] }
      : { opacity: openProgress.get() },
  );

  return (
    <View
      aria-hidden={!isVisible}
      style={styles.layer}
      onAccessibilityEscape={onDismiss}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.fill}
          onPress={onDismiss}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { justifyContent, paddingTop: insets.top + spacing.sm },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          style={[styles.content, contentStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <TouchDelay key={String(isVisible)} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, pointerEvents: 'box-none' },
  content: { flexShrink: 1 },
});
