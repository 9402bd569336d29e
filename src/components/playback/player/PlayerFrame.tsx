import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type ArtworkSubject,
  getArtworkBaseColor,
} from '../../../theme/artwork';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { BottomFade } from '../../artwork/BottomFade';
import { HeroHeader } from '../../layout/HeroHeader';
import { MAX_HEADER_TEXT_SCALE, ScreenHeader } from '../../layout/ScreenHeader';
import { ScrollFrame } from '../../layout/ScrollFrame';
import { TouchDelay } from '../../layout/TouchDelay';
import { AppText } from '../../text/AppText';
import { AnimatedArtwork } from './AnimatedArtwork';

/** The fraction of the artwork's height that holds its picture. The rest is plain. */
const PICTURE_HEIGHT_RATIO = 0.46;
/** Keeps the picture's subject below the header, however long the content is. */
const MIN_PICTURE_HEIGHT = 280;
/** Keeps white text at 4.5:1 over the brightest part of any artwork. */
const SCRIM_OPACITY = 0.64;
const SCRIM_FADE_HEIGHT = 64;
/** The header stays transparent until the content is about to reach it. */
const HEADER_FADE_START_Y = MIN_PICTURE_HEIGHT / 2;

interface PlayerFrameProps extends PropsWithChildren {
  title?: string;
  subject: ArtworkSubject;
  /** Stays in view while `children` scroll. */
  footer: ReactNode;
  /** Identifies the set of controls. A new one starts the touch delay. */
  stepKey: string;
}

/** A screen over full-bleed artwork. Long content moves the picture up instead of covering it. */
export function PlayerFrame({
  title,
  subject,
  footer,
  stepKey,
  children,
}: PlayerFrameProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollOffsetY = useSharedValue(0);
  const backgroundColor = getArtworkBaseColor(subject);
  const pictureSize = {
    minHeight: Math.min(MIN_PICTURE_HEIGHT, height * PICTURE_HEIGHT_RATIO),
    maxHeight: height * PICTURE_HEIGHT_RATIO,
  };
  const artworkBounds = { height, bottom: pictureSize.maxHeight - height };
  const paddingBottom = insets.bottom + spacing.md;

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <HeroHeader
        scrollOffsetY={scrollOffsetY}
        fadeStartY={HEADER_FADE_START_Y}
        backgroundColor={backgroundColor}
      >
        <ScreenHeader
          center={title && <TitlePill title={title} />}
          backIcon="chevron-down"
        />
      </HeroHeader>
      <ScrollFrame
        fadeColor={backgroundColor}
        arrowColor={colors.textSecondary}
        contentStyle={styles.scrollContent}
        footer={
          <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
        }
        onScroll={offsetY => scrollOffsetY.set(offsetY)}
      >
        <View style={[styles.picture, pictureSize]}>
          <View style={[styles.artwork, artworkBounds]}>
            <AnimatedArtwork subject={subject} />
          </View>
        </View>
        <View style={styles.content}>
          <View style={[styles.scrim, { backgroundColor }]}>
            <View style={styles.scrimFade}>
              <BottomFade color={backgroundColor} startOffset={0} />
            </View>
          </View>
          {children}
        </View>
      </ScrollFrame>
      <TouchDelay key={stepKey} />
    </View>
  );
}

/** Some scenes have bright details behind the title. */
function TitlePill({ title }: { title: string }) {
  return (
    <View style={styles.titlePill}>
      <AppText
        role="heading"
        weight="bold"
        align="center"
        maxScale={MAX_HEADER_TEXT_SCALE}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  picture: { flexGrow: 1 },
  artwork: { position: 'absolute', start: 0, end: 0 },
  scrim: { ...StyleSheet.absoluteFill, opacity: SCRIM_OPACITY },
  scrimFade: { height: SCRIM_FADE_HEIGHT, marginTop: -SCRIM_FADE_HEIGHT },
  titlePill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
