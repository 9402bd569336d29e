import { Image, StyleSheet, View } from 'react-native';
import { type ArtworkSubject, isSceneName } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import type { CompositionName } from './artworkGeometry';
import { BottomFade } from './BottomFade';
import { SCENE_IMAGES } from './sceneImages';
import { WaveArtwork } from './WaveArtwork';

const SCENE_CROPS: Record<CompositionName, keyof typeof SCENE_IMAGES> = {
  square: 'square',
  portrait: 'square',
  banner: 'banner',
  header: 'banner',
  fullScreen: 'fullScreen',
};

interface ArtworkProps {
  subject: ArtworkSubject;
  /** `header` fades into the screen's background at its bottom edge. */
  composition: CompositionName;
}

/** A decorative picture that covers its parent: an illustration, or the waves of a plain noise. */
export function Artwork({ subject, composition }: ArtworkProps) {
  return (
    <View aria-hidden style={styles.container}>
      {isSceneName(subject) ? (
        <View style={styles.imageFrame}>
          <Image
            source={SCENE_IMAGES[SCENE_CROPS[composition]][subject]}
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={composition === 'header' ? styles.headerImage : styles.image}
          />
        </View>
      ) : (
        <WaveArtwork noiseType={subject} composition={composition} />
      )}
      {composition === 'header' && (
        <View style={styles.fade}>
          <BottomFade color={colors.background} startOffset={0.68} />
        </View>
      )}
    </View>
  );
}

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
