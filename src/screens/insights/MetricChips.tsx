import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { INSIGHT_METRICS } from '../../domain/insights/journalTrends';
import type { JournalMetric } from '../../domain/schemas/journal';
import { metricColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface MetricChipsProps {
  selectedMetric: JournalMetric;
  onSelect(metric: JournalMetric): void;
}

export function MetricChips({ selectedMetric, onSelect }: MetricChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      role="radiogroup"
      aria-label={t('report.journal.title')}
      style={styles.group}
    >
      {INSIGHT_METRICS.map(metric => (
        <Chip
          key={metric}
          isCompact
          role="radio"
          label={t(`journal.metric.${metric}.shortName`)}
          isSelected={metric === selectedMetric}
          selectedColor={metricColors[metric]}
          onPress={() => onSelect(metric)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  // With part of the card's padding, all five fit one row on most phones.
  group: { justifyContent: 'center', marginHorizontal: -spacing.md },
});
