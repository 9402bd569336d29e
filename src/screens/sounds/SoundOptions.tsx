import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useBreakpoints';
import { spacing } from '../../theme/layout';
import { AmbienceOption } from './ambience/AmbienceOption';
import { BinauralOption } from './binaural/BinauralOption';
import { ShapeOption } from './shape/ShapeOption';
import { TimerOption } from './TimerOption';

/** Four tiles, each of which opens a sheet. */
export function SoundOptions() {
  const cellStyle = useIsNarrow() ? styles.halfWidth : styles.quarterWidth;
  return (
    <View style={styles.tiles}>
      <View style={cellStyle}>
        <AmbienceOption />
      </View>
      <View style={cellStyle}>
        <ShapeOption />
      </View>
      <View style={cellStyle}>
        <BinauralOption />
      </View>
      <View style={cellStyle}>
        <TimerOption />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Each basis leaves room for the gaps, and the cells grow to fill the row.
  quarterWidth: { flexGrow: 1, flexBasis: '20%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
