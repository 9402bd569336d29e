import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/layout';

/** Lays out chips in rows that wrap. */
export function ChipGroup({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + spacing.xxs,
  },
});
