import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Services } from '../../src/services/Services';

const MAX_COMPACT_HEIGHT = 667;
const COMPACT_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Gives the app what a phone does: safe-area insets and a layout direction. */
export function PreviewPhone({ services }: { services: Services }) {
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
  // `dir` is a prop of the web renderer only.
  const directionProps = { dir: services.localization.getLayoutDirection() };
  return (
    <SafeAreaInsetsContext value={isCompact ? COMPACT_INSETS : NOTCHED_INSETS}>
      <View {...directionProps} style={styles.phone}>
        <App services={services} />
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1 },
});
