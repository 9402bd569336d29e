import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { motion } from '../../theme/motion';

/**
 * Covers its parent for `motion.touchDelayMs` after it mounts, so that the second
 * tap of a double tap cannot answer an unseen question or land on a slider.
 * Render it as the last child. A new `key` starts the delay again.
 */
export function TouchDelay() {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setHasElapsed(true),
      motion.touchDelayMs,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return hasElapsed ? null : <View collapsable={false} style={styles.cover} />;
}

const styles = StyleSheet.create({
  // Above siblings that raise themselves, as sliders do.
  cover: { ...StyleSheet.absoluteFill, zIndex: 2 },
});
