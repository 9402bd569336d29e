import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork/Artwork';
import { BottomFade } from '../../components/artwork/BottomFade';
import type { ProgramId } from '../../domain/schemas/program';
import { getArtworkBaseColor } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';
import { StreakBadge } from './StreakBadge';

const ARTWORK_HEIGHTS = { regular: 160, tall: 210 };
/** The content starts below the artwork's bright sky. */
const CONTENT_OFFSET_RATIO = 0.48;
const FADE_START_OFFSET = 0.35;

interface ProgramBannerProps extends PropsWithChildren {
  programId: ProgramId;
  size?: keyof typeof ARTWORK_HEIGHTS;
  currentStreak?: number;
}

/** A program's artwork behind `children`. Long content extends it in its darkest color. */
export function ProgramBanner({
  programId,
  size = 'regular',
  currentStreak = 0,
  children,
}: ProgramBannerProps) {
  const subject = programId;
  const foregroundColor = getArtworkBaseColor(subject);
  const artworkHeight = ARTWORK_HEIGHTS[size];
  return (
    <View style={[styles.banner, { backgroundColor: foregroundColor }]}>
      <View style={[styles.artwork, { height: artworkHeight }]}>
        <Artwork subject={subject} composition="banner" />
        <BottomFade color={foregroundColor} startOffset={FADE_START_OFFSET} />
      </View>
      <View style={{ minHeight: artworkHeight * CONTENT_OFFSET_RATIO }}>
        <StreakBadge dayCount={currentStreak} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  artwork: { position: 'absolute', top: 0, start: 0, end: 0 },
});
