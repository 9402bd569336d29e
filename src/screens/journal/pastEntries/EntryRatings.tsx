import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RatingBar } from '../../../components/charts/RatingBar';
import { AppText } from '../../../components/text/AppText';
import {
  JOURNAL_METRICS,
  type JournalMetric,
} from '../../../domain/schemas/journal';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useLocale';
import { colors, metricColors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';

interface EntryRatingsProps {
  ratings: Record<JournalMetric, number | null>;
}

/** The five ratings of an entry as small bars. They wrap when their names need the space. */
export function EntryRatings({ ratings }: EntryRatingsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();

  function renderRating(metric: JournalMetric) {
    const rating = ratings[metric];
    const color = rating === null ? colors.textSecondary : metricColors[metric];
    return (
      <View
        key={metric}
        style={[styles.rating, isLargeText ? styles.half : styles.fifth]}
      >
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`journal.metric.${metric}.shortName`)}
        </AppText>
        <RatingBar rating={rating ?? 0} color={color} />
        <AppText
          weight="bold"
          color={color}
          accessibilityLabel={
            rating === null ? t('journal.notRated') : undefined
          }
        >
          {rating === null ? '–' : formatNumber(rating)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.ratings}>{JOURNAL_METRICS.map(renderRating)}</View>
  );
}

const styles = StyleSheet.create({
  ratings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs + spacing.xxs,
  },
  // Reversed, so that a screen reader says the name before the value.
  rating: { flexDirection: 'column-reverse', gap: spacing.xxs },
  fifth: { minWidth: '17%' },
  half: { minWidth: '48%', maxWidth: '100%' },
});
