import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ArtworkSubject } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { BottomFade } from './BottomFade';
import { type CropName, getSceneImage } from './sceneImages';

interface ArtworkProps {
  subject: ArtworkSubject;
  /** `header` is a banner that fades into the screen's background at its bottom edge. */
  composition: CropName | 'header';
}

/** A decorative picture that covers its parent: an illustration, or the waves of a plain noise. */
export const Artwork = memo(function ArtworkImage({
  subject,
  composition,
}: ArtworkProps) {
  const isHeader = composition === 'header';
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.imageFrame}>
        <Image
          source={getSceneImage(subject, isHeader ? 'banner' : composition)}
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={isHeader ? styles.headerImage : styles.image}
        />
      </View>
      {isHeader && (
        <View style={styles.fade}>
          <BottomFade color={colors.background} startOffset={0.68} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  imageFrame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  // Shifted down, so that the header's buttons lie over the sky.
  headerImage: {
    width: '100%',
    height: 'auto',
    aspectRatio: 1,
    marginTop: '20%',
  },
  image: { width: '100%', height: '100%' },
  // Overlaps the bottom edge, which would otherwise show as a line after rounding.
  fade: { ...StyleSheet.absoluteFill, bottom: -1 },
});
