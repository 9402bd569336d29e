import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { MetricSummary } from '../../domain/insights/journalTrends';
import { useFormatters } from '../../hooks/useLocale';
import { colors, metricColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const SWATCH_WIDTH = 3;

/** The legend and the text equivalent of one line of the chart. */
export function TrendSentence({ summary }: { summary: MetricSummary }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { metric, mean, trend } = summary;
  return (
    <Row gap={spacing.sm}>
      <View
        style={[styles.swatch, { backgroundColor: metricColors[metric] }]}
      />
      <AppText
        variant="label"
        weight="regular"
        color={colors.textBody}
        style={styles.text}
      >
        {t(`insights.trend.${trend?.direction ?? 'unknown'}`, {
          metric: t(`journal.metric.${metric}.name`),
          mean: formatDecimal(mean),
          earlierMean: trend && formatDecimal(trend.earlierMean),
          laterMean: trend && formatDecimal(trend.laterMean),
        })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignSelf: 'stretch',
    width: SWATCH_WIDTH,
    marginVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
