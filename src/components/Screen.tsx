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
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';

/** Below this window height, in units of the text size, a fixed footer would crowd the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 520;

interface ScreenProps extends PropsWithChildren {
  /** Stays above the content. */
  header?: ReactNode;
  /** The main actions, below the content. */
  footer?: ReactNode;
  /** Fills the screen behind everything else. */
  background?: ReactNode;
  /** Set it to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** A new value scrolls back to the top, for screens with steps. */
  scrollKey?: string | number;
}

/** The frame of every screen: safe areas, gutters, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  scrollKey,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  const isFooterFixed =
    !isScrollable || height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {background}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            key={scrollKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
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
    paddingBottom: spacing.md,
  },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
  fixedFooter: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
