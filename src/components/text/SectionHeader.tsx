import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/layout';
import { Row } from '../layout/Row';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A text button or an icon button. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row gap={0} justify="space-between" style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1, paddingEnd: spacing.sm },
});
