import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { DailyListening } from '../../domain/insights/listening';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function HistoryDayHeader({ day }: { day: DailyListening }) {
  const { formatDuration } = useFormatters();
  const dayLabel = useDayLabel(day.date);
  return (
    <Row gap={0} justify="space-between" style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {dayLabel}
      </AppText>
      <AppText variant="label" weight="regular" color={colors.textSecondary}>
        {formatDuration(day.durationSec)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1, paddingEnd: spacing.sm },
});
