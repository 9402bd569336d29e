import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import type { RatingPoint } from '../../../domain/insights/journalTrends';
import { useFormatters } from '../../../hooks/useLocale';
import { colors, metricColors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { addLocalDays } from '../../../utils/localDate';
import { ChartCursor } from './ChartCursor';
import { RatingChart, type RatingChartProps } from './RatingChart';

/** The chart above a line that gives the touched day's rating and programs. */
export function InteractiveChart(
  chartProps: Omit<RatingChartProps, 'renderOverlay'>,
) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, joinDetails } = useFormatters();
  const [selectedDayIndex, setSelectedDayIndex] = useState<number | null>(null);
  const { range, series, programSpans } = chartProps;
  const { metric, points } = series;
  const selectedPoint = points.find(
    ({ dayIndex }) => dayIndex === selectedDayIndex,
  );

  function describePoint({ dayIndex, rating }: RatingPoint): string {
    const programNames = programSpans
      .filter(
        span => span.startDayIndex <= dayIndex && dayIndex <= span.endDayIndex,
      )
      .map(({ programId }) => t(`programs.name.${programId}`));
    return joinDetails([
      formatDate(addLocalDays(range.startDate, dayIndex), 'medium'),
      t('journal.rating', {
        metric: t(`journal.metric.${metric}.shortName`),
        rating: formatNumber(rating),
      }),
      ...programNames,
    ]);
  }

  if (points.length === 0) {
    return <RatingChart {...chartProps} />;
  }
  const caption = selectedPoint
    ? describePoint(selectedPoint)
    : t('insights.chartHint');
  return (
    <>
      <RatingChart
        {...chartProps}
        renderOverlay={geometry => (
          <ChartCursor
            points={points}
            selectedPoint={selectedPoint}
            valueText={caption}
            geometry={geometry}
            onSelect={({ dayIndex }) => setSelectedDayIndex(dayIndex)}
          />
        )}
      />
      <AppText
        aria-hidden
        variant="caption"
        weight={selectedPoint ? 'bold' : 'regular'}
        align="center"
        color={selectedPoint ? metricColors[metric] : colors.textSecondary}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs },
});
