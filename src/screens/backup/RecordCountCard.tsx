import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { RecordCount } from '../../domain/backup/lostRecords';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { RecordCountRow } from './RecordCountRow';

interface RecordCountCardProps {
  title: string;
  subtitle?: string;
  counts: readonly RecordCount[];
  isWarning?: boolean;
}

export function RecordCountCard({
  title,
  subtitle,
  counts,
  isWarning = false,
}: RecordCountCardProps) {
  return (
    <Card style={[styles.card, isWarning && styles.warning]}>
      <Row gap={spacing.sm} style={styles.header}>
        {isWarning ? (
          <Icon name="warning-outline" color={colors.warning} />
        ) : (
          <Icon name="document-text-outline" />
        )}
        <View style={styles.title}>
          <AppText role="heading" weight="bold">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={colors.textBody}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </Row>
      {counts.map(({ kind, count }) => (
        <RecordCountRow key={kind} kind={kind} count={count} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  warning: {
    borderColor: colors.warningOutline,
    backgroundColor: colors.warningTint,
  },
  header: { marginBottom: spacing.xs },
  title: { flex: 1 },
});
