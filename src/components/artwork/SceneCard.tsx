import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ArtworkSubject, getArtworkBaseColor } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { PressableScale } from '../controls/PressableScale';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Artwork } from './Artwork';
import { BottomFade } from './BottomFade';

const VARIANTS = {
  banner: {
    composition: 'banner',
    minHeight: 160,
    padding: spacing.lg,
    titleVariant: 'section',
    subtitleVariant: 'label',
  },
  tile: {
    composition: 'square',
    minHeight: 136,
    padding: spacing.md,
    titleVariant: 'label',
    subtitleVariant: 'caption',
  },
} as const;

/** Keeps white text at 4.5:1 over the brightest part of any artwork. */
const SCRIM_OPACITY = 0.66;
const SCRIM_FADE_HEIGHT = 44;

interface SceneCardProps extends Omit<
  ComponentProps<typeof PressableScale>,
  'role' | 'children'
> {
  subject: ArtworkSubject;
  title: string;
  subtitle?: string;
  /** A small line above the title. */
  overline?: string;
  variant?: keyof typeof VARIANTS;
  role?: 'button' | 'checkbox' | 'radio';
  isActive?: boolean;
  /** Shown in the top end corner, such as a lock or a check mark. */
  badge?: ReactNode;
  /** Shown after the text, such as a play disc. */
  trailing?: ReactNode;
}

/** A button that is an illustration, with its text on a scrim that grows with the text. */
export function SceneCard({
  subject,
  title,
  subtitle,
  overline,
  variant = 'banner',
  role = 'button',
  isActive,
  badge,
  trailing,
  style,
  ...pressableProps
}: SceneCardProps) {
  const { composition, minHeight, padding, titleVariant, subtitleVariant } =
    VARIANTS[variant];
  const backgroundColor = getArtworkBaseColor(subject);

  return (
    <PressableScale
      {...pressableProps}
      role={role}
      style={[styles.card, { minHeight }, style]}
    >
      <Artwork subject={subject} composition={composition} />
      <Row
        style={[
          styles.content,
          { paddingHorizontal: padding, paddingBottom: padding },
        ]}
      >
        <View style={styles.scrim}>
          <View style={styles.scrimFade}>
            <BottomFade color={backgroundColor} startOffset={0} />
          </View>
          <View style={[styles.fill, { backgroundColor }]} />
        </View>
        <View style={styles.fill}>
          {overline ? <AppText variant="caption">{overline}</AppText> : null}
          <AppText variant={titleVariant} weight="bold">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant={subtitleVariant} weight="regular">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </Row>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
      {isActive && <View style={styles.activeOutline} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    paddingTop: sizes.thumbnail,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: { alignItems: 'flex-end' },
  scrim: {
    ...StyleSheet.absoluteFill,
    top: spacing.sm - SCRIM_FADE_HEIGHT,
    opacity: SCRIM_OPACITY,
  },
  // Overlaps the fill by 1 point, so that pixel rounding leaves no gap.
  scrimFade: { height: SCRIM_FADE_HEIGHT, marginBottom: -1 },
  fill: { flex: 1 },
  badge: { position: 'absolute', top: spacing.sm, end: spacing.sm },
  activeOutline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 2 * sizes.border,
    borderColor: colors.accent,
  },
});
