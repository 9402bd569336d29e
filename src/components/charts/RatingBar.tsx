import { StyleSheet, View } from 'react-native';
import { MAX_RATING } from '../../domain/schemas/journal';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

const BAR_HEIGHT = 5;

interface RatingBarProps {
  rating: number;
  color: string;
}

/** Decorative: put the rating in text beside it. It needs no layout pass, so it suits list rows. */
export function RatingBar({ rating, color }: RatingBarProps) {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${(100 * rating) / MAX_RATING}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: BAR_HEIGHT, borderRadius: radii.pill },
});
