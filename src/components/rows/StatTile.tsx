import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';
import { Card, PressableCard } from '../layout/Card';
import { RowText } from './RowText';

interface StatTileProps {
  /** An icon or a small thumbnail. */
  leading: ReactNode;
  value: string;
  label: string;
  onPress?(): void;
}

export function StatTile({ leading, value, label, onPress }: StatTileProps) {
  const content = (
    <>
      {leading}
      <RowText title={value} subtitle={label} />
    </>
  );
  return onPress ? (
    <PressableCard role="button" style={styles.tile} onPress={onPress}>
      {content}
    </PressableCard>
  ) : (
    <Card accessible style={styles.tile}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
  },
});
