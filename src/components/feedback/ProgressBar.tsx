import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

interface ProgressBarProps {
  /** In [0, 1]. */
  progress: number;
  color?: string;
}

/** Decorative: put the same information in text beside it. */
export function ProgressBar({
  progress,
  color = colors.accent,
}: ProgressBarProps) {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${progress * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
});
