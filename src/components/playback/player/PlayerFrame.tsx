import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import {
  type ArtworkSubject,
  getArtworkBaseColor,
} from '../../../theme/artwork';
import { spacing } from '../../../theme/layout';
import { BottomFade } from '../../artwork/BottomFade';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { AnimatedArtwork } from './AnimatedArtwork';

/** Keeps white text at 4.5:1 over the brightest part of any artwork. */
const SCRIM_OPACITY = 0.64;
const MAX_FADE_HEIGHT = 132;

interface PlayerFrameProps extends PropsWithChildren {
  title: string;
  subject: ArtworkSubject;
  /** Stays in view while `children` scroll. */
  footer: ReactNode;
}

/**
 * A screen over full-bleed artwork. Its scrim grows and scrolls with the content,
 * and covers everything when large text extends the header over the bright part.
 */
export function PlayerFrame({
  title,
  subject,
  footer,
  children,
}: PlayerFrameProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const foregroundColor = getArtworkBaseColor(subject);
  const scrim = (
    <View style={[styles.scrim, { backgroundColor: foregroundColor }]} />
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <AnimatedArtwork subject={subject} />
      {isLargeText && scrim}
      <ScreenHeader title={title} backIcon="chevron-down" />
      <ScrollView
        bounces={false}
        overScrollMode="never"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.scrimFade}>
          {!isLargeText && (
            <BottomFade color={foregroundColor} startOffset={0} />
          )}
        </View>
        <View style={styles.content}>
          {!isLargeText && scrim}
          {children}
        </View>
      </ScrollView>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {!isLargeText && scrim}
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  scrollContent: { flexGrow: 1, justifyContent: 'flex-end' },
  scrimFade: {
    flexGrow: 1,
    minHeight: spacing.xxl,
    maxHeight: MAX_FADE_HEIGHT,
    opacity: SCRIM_OPACITY,
  },
  scrim: { ...StyleSheet.absoluteFill, opacity: SCRIM_OPACITY },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
