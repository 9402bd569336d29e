import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { NoiseCard } from './NoiseCard';
import { NoiseTypePicker } from './NoiseTypePicker';
import { PresetListHeader } from './presets/PresetListHeader';
import { SoundOptions } from './SoundOptions';
import { SoundsTitle } from './SoundsTitle';

/** Everything above the presets. A tap on a preset changes the shown sound, so no part's height may depend on the sound. */
export const SoundEditor = memo(function Editor() {
  return (
    <>
      <View style={styles.controls}>
        <SoundsTitle />
        <NoiseTypePicker />
        <NoiseCard />
        <SoundOptions />
      </View>
      <PresetListHeader />
    </>
  );
});

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.xs },
});
