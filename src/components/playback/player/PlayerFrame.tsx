import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type ArtworkSubject,
  getArtworkBaseColor,
} from '../../../theme/artwork';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { BottomFade } from '../../artwork/BottomFade';
import { IconButtonFillContext } from '../../controls/IconButton';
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

interface PlayerFrameProps extends PropsWithChildren {
  title: string;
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
  const backgroundColor = getArtworkBaseColor(subject);
  const pictureSize = {
    minHeight: Math.min(MIN_PICTURE_HEIGHT, height * PICTURE_HEIGHT_RATIO),
    maxHeight: height * PICTURE_HEIGHT_RATIO,
  };
  const artworkBounds = { height, bottom: pictureSize.maxHeight - height };
  const paddingBottom = insets.bottom + spacing.md;
  const fade = <BottomFade color={backgroundColor} startOffset={0} />;

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <ScrollFrame
        fadeColor={backgroundColor}
        arrowColor={colors.textSecondary}
        contentStyle={styles.scrollContent}
        footer={
          <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
        }
      >
        <View style={[styles.picture, pictureSize]}>
          <View style={[styles.artwork, artworkBounds]}>
            <AnimatedArtwork subject={subject} />
          </View>
          <View style={{ paddingTop: insets.top }}>
            <View style={[styles.scrim, styles.headerScrim]}>{fade}</View>
            <IconButtonFillContext value={colors.scrim}>
              <ScreenHeader
                center={<TitlePill title={title} />}
                backIcon="chevron-down"
              />
            </IconButtonFillContext>
          </View>
        </View>
        <View style={styles.content}>
          <View style={[styles.scrim, { backgroundColor }]}>
            <View style={styles.scrimFade}>{fade}</View>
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
  headerScrim: { bottom: -SCRIM_FADE_HEIGHT, transform: [{ scaleY: -1 }] },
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
