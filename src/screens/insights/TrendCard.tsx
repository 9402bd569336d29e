import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { summarizeMetric } from '../../domain/insights/journalTrends';
import type { PeriodSummary } from '../../domain/insights/periodSummary';
import { listProgramSpans } from '../../domain/insights/programSpans';
import type { JournalMetric } from '../../domain/schemas/journal';
import { useAppData } from '../../hooks/useAppData';
import { spacing } from '../../theme/layout';
import { InteractiveChart } from './chart/InteractiveChart';
import { MetricChips } from './MetricChips';
import { TrendHeadline } from './TrendHeadline';

export function TrendCard({
  entries,
  range,
}: Pick<PeriodSummary, 'entries' | 'range'>) {
  const programs = useAppData(data => data.programs);
  const [metric, setMetric] = useState<JournalMetric>('distress');
  const summary = useMemo(
    () => summarizeMetric(entries, metric, range.startDate),
    [entries, metric, range],
  );
  const programSpans = useMemo(
    () => listProgramSpans(programs, range),
    [programs, range],
  );
  return (
    <Card style={styles.card}>
      <TrendHeadline summary={summary} />
      <InteractiveChart
        key={range.startDate}
        range={range}
        series={summary}
        programSpans={programSpans}
      />
      <MetricChips selectedMetric={metric} onSelect={setMetric} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
});
