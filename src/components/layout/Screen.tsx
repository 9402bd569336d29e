import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextStyle } from '../../hooks/useTextStyle';
import { breakpoints } from '../../theme/breakpoints';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { TouchDelay } from './TouchDelay';

interface ScreenProps extends PropsWithChildren {
  /** Stays above the content. */
  header?: ReactNode;
  /** The main actions. They scroll with the content when the window fits few lines of text. */
  footer?: ReactNode;
  /** Keeps a one-row footer in view even with large text. */
  isFooterAlwaysFixed?: boolean;
  /** Fills the screen behind everything else. */
  background?: ReactNode;
  /** Set it to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Identifies the current step. A new step scrolls to the top and starts the touch delay. */
  stepKey?: string | number;
}

/** The frame of every screen: safe areas, gutters, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isFooterAlwaysFixed = false,
  background,
  isScrollable = true,
  stepKey,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const lineCount = useWindowDimensions().height / useTextStyle().lineHeight;
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const isFooterFixed =
    isFooterAlwaysFixed ||
    !isScrollable ||
    lineCount >= breakpoints.minLineCountForFixedFooter;
  // With nothing fixed below it, the content scrolls under the home indicator.
  const scrollInset =
    isScrollable && !(footer && isFooterFixed) ? bottomInset : 0;
  const paddingBottom = bottomInset - scrollInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {background}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            key={stepKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.md + scrollInset },
            ]}
          >
            {children}
            {footer && !isFooterFixed ? (
              <View style={styles.inlineFooter}>{footer}</View>
            ) : null}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && isFooterFixed ? (
          <View style={styles.fixedFooter}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
      <TouchDelay key={stepKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
  fixedFooter: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
