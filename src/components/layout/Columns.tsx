import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { spacing } from '../../theme/layout';

/** Gives its children equal widths, and stacks them when the system text is large. */
export function Columns({ children }: PropsWithChildren) {
  if (useIsLargeText()) {
    return <View style={styles.stack}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
