import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsRtl } from '../../hooks/useLocale';
import { spacing } from '../../theme/layout';

interface RowProps extends ViewProps {
  gap?: number;
  justify?: 'center' | 'space-between';
  /** Keeps the left-to-right order in Arabic and Urdu, for axes and the two ears. */
  isAlwaysLtr?: boolean;
}

/** Lays out its children horizontally, centered vertically. */
export function Row({
  gap = spacing.md,
  justify,
  isAlwaysLtr = false,
  style,
  ...viewProps
}: RowProps) {
  const isReversed = useIsRtl() && isAlwaysLtr;
  return (
    <View
      style={[
        styles.row,
        isReversed && styles.reversed,
        { gap, justifyContent: justify },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
});
