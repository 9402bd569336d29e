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
        <Image
          source={SCENE_IMAGES[SCENE_CROPS[composition]][subject]}
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      ) : (
        <WaveArtwork noiseType={subject} composition={composition} />
      )}
      {composition === 'header' && (
        <View style={styles.fade}>
          <BottomFade color={colors.background} startOffset={0.6} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
  // Overlaps the bottom edge, which would otherwise show as a line after rounding.
  fade: { ...StyleSheet.absoluteFill, bottom: -1 },
});
