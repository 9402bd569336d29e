import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TouchDelay } from '../../components/layout/TouchDelay';
import { VolumeControl } from '../../components/playback/VolumeControl';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { sleepColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { SleepButtons } from './SleepButtons';
import { SleepHeader } from './SleepHeader';
import { SleepRing } from './SleepRing';
import { SleepTimerChoices } from './SleepTimerChoices';

/** Stays open when the sound ends, so that a bright screen never appears by itself. */
export function SleepModeScreen() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isActive = useIsCurrentOrigin('sleep');
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {/* The status bar and the scroll indicator cannot be tinted amber. */}
      {isFocused && <StatusBar hidden animated />}
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <SleepHeader />
        <SleepRing isActive={isActive} />
        <SleepTimerChoices />
        <VolumeControl origin="sleep" palette="sleep" />
      </ScrollView>
      <View style={styles.footer}>
        <SleepButtons isActive={isActive} />
        {/* Play and Done appear where Stop was. */}
        {!isActive && <TouchDelay />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: sleepColors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
