import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { ArtworkSubject } from '../../theme/artwork';
import { radii, sizes } from '../../theme/layout';
import { Artwork } from './Artwork';

interface ThumbnailProps {
  subject: ArtworkSubject;
  size?: number;
  isRound?: boolean;
}

export function Thumbnail({
  subject,
  size = sizes.thumbnail,
  isRound = false,
}: ThumbnailProps) {
  // The sleep palette shows no artwork.
  if (usePalette() === 'sleep') {
    return null;
  }
  return (
    <View
      style={[
        styles.thumbnail,
        isRound && styles.round,
        { width: size, height: size },
      ]}
    >
      <Artwork subject={subject} composition="square" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.thumbnail, overflow: 'hidden' },
  round: { borderRadius: radii.pill },
});
