import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import type { MetricSummary } from '../../domain/insights/journalTrends';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';

/** The trend in words. It is also the text equivalent of the chart. */
export function TrendHeadline({ summary }: { summary: MetricSummary }) {
  const { t } = useTranslation();
  const { formatDecimal, joinDetails } = useFormatters();
  const { metric, points, mean, trend } = summary;
  const metricName = t(`journal.metric.${metric}.name`);

  function getTitle(): string {
    switch (trend.kind) {
      case 'insufficient':
        return t('insights.trend.insufficient', { count: trend.missingCount });
      case 'unclear':
        return t('insights.trend.unclear');
      default:
        return t(`insights.trend.${trend.kind}.${metric}`);
    }
  }

  function describeMeans(): string {
    if (trend.kind === 'rising' || trend.kind === 'falling') {
      return t('insights.trend.change', {
        earlierMean: formatDecimal(trend.earlierMean),
        laterMean: formatDecimal(trend.laterMean),
      });
    }
    return mean === null
      ? metricName
      : t('insights.trend.mean', {
          metric: metricName,
          mean: formatDecimal(mean),
        });
  }

  return (
    <View>
      <AppText role="heading" variant="section">
        {getTitle()}
      </AppText>
      <AppText variant="label" weight="regular" color={colors.textSecondary}>
        {joinDetails([
          describeMeans(),
          t('journal.entryCount', { count: points.length }),
        ])}
      </AppText>
    </View>
  );
}
