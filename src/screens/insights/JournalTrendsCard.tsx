import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { summarizeJournal } from '../../domain/insights/journalTrends';
import {
  JOURNAL_METRICS,
  type JournalMetric,
} from '../../domain/schemas/journal';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { colors, metricColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { RatingChart } from './RatingChart';
import { TrendSentence } from './TrendSentence';

const DEFAULT_METRICS: JournalMetric[] = ['loudness', 'distress'];

export function JournalTrendsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const journal = useAppData(data => data.journal);
  const [selectedMetrics, setSelectedMetrics] = useState(DEFAULT_METRICS);
  const { range, entryCount, metrics } = summarizeJournal(journal, today);
  const series = metrics.filter(({ metric }) =>
    selectedMetrics.includes(metric),
  );

  function toggleMetric(metric: JournalMetric) {
    setSelectedMetrics(
      selectedMetrics.includes(metric)
        ? selectedMetrics.filter(selectedMetric => selectedMetric !== metric)
        : [...selectedMetrics, metric],
    );
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('insights.period')}
      </AppText>
      {entryCount > 0 && (
        <View style={styles.chips}>
          {JOURNAL_METRICS.map(metric => (
            <Chip
              key={metric}
              role="checkbox"
              label={t(`journal.metric.${metric}.name`)}
              isSelected={selectedMetrics.includes(metric)}
              selectedColor={metricColors[metric]}
              onPress={() => toggleMetric(metric)}
            />
          ))}
        </View>
      )}
      <RatingChart startDate={range.startDate} series={series} />
      {series.map(summary => (
        <TrendSentence key={summary.metric} summary={summary} />
      ))}
      {entryCount === 0 && (
        <>
          <AppText color={colors.textSecondary}>
            {t('insights.noEntries')}
          </AppText>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('insights.addEntry')}
            onPress={() => navigation.navigate('JournalEntry', { date: today })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
