import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette, usePaletteColor } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useToastPalette } from '../overlays/ToastHost';
import { ScrollFade } from './ScrollFade';
import { ScrollFrame, type ScrollFrameProps } from './ScrollFrame';
import { TouchDelay } from './TouchDelay';

export interface ScreenProps extends Pick<
  ScrollFrameProps,
  'children' | 'header' | 'footer' | 'onScroll'
> {
  /** Fills the screen behind everything else. */
  background?: ReactNode;
  /** Set it to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Set it to false when the content extends under the status bar. */
  hasTopInset?: boolean;
  /** Identifies the current step. A new step scrolls to the top and starts the touch delay. */
  stepKey?: string | number;
}

/** The frame of every screen: safe areas, gutters, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  hasTopInset = true,
  stepKey,
  onScroll,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const paddingTop = hasTopInset ? insets.top : 0;
  const backgroundColor = usePaletteColor(colors.background, 'background');
  const fadeColor =
    (footer || isAboveTabBar) && !background ? backgroundColor : undefined;
  // With nothing below it, the content scrolls under the home indicator.
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);
  const paddedFooter = footer ? (
    <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
      {footer}
    </View>
  ) : null;
  useToastPalette(usePalette());

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop }]}>
      {background}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isScrollable ? (
          <ScrollFrame
            header={header}
            footer={paddedFooter}
            stepKey={stepKey}
            fadeColor={fadeColor}
            contentStyle={[styles.content, { paddingBottom }]}
            onScroll={onScroll}
          >
            <Fragment key={stepKey}>{children}</Fragment>
          </ScrollFrame>
        ) : (
          <>
            {header}
            <View
              style={[styles.fill, !footer && { marginBottom: bottomInset }]}
            >
              {children}
              <ScrollFade color={backgroundColor} />
            </View>
            {paddedFooter}
          </>
        )}
      </KeyboardAvoidingView>
      <TouchDelay key={stepKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
