import {
  Dimensions,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { AppLauncher } from '../../src/AppLauncher';

const MAX_COMPACT_HEIGHT = 667;
const COMPACT_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Gives the app what a phone does: safe-area insets and a layout direction. */
export function PreviewPhone({ launcher }: { launcher: AppLauncher }) {
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
  // `dir` is a prop of the web renderer only.
  const directionProps = {
    dir: launcher.services.localization.getLayoutDirection(),
  };
  return (
    <SafeAreaInsetsContext value={isCompact ? COMPACT_INSETS : NOTCHED_INSETS}>
      <View {...directionProps} style={styles.phone}>
        <App launcher={launcher} />
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1 },
});

/** Reports a phone's text size setting. The web renderer always reports 1. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
