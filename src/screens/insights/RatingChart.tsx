import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AxisLabels } from '../../components/charts/AxisLabels';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import {
  type MetricSummary,
  TREND_DAY_COUNT,
} from '../../domain/insights/journalTrends';
import { MAX_RATING } from '../../domain/schemas/journal';
import { useFormatters } from '../../hooks/useLocale';
import { colors, metricColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { LocalDate } from '../../utils/localDate';
import { type ChartScale, RatingSeries } from './RatingSeries';

const GRID_RATINGS = [MAX_RATING, MAX_RATING / 2, 0];
const GRID_SPACING = 48;
const PLOT_HEIGHT = GRID_SPACING * (GRID_RATINGS.length - 1);
/** Keeps the dots at the edges of the plot inside the SVG. */
const PLOT_PADDING = 6;

interface RatingChartProps {
  startDate: LocalDate;
  series: readonly MetricSummary[];
}

export function RatingChart({ startDate, series }: RatingChartProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);
  const dayWidth = (width - 2 * PLOT_PADDING) / (TREND_DAY_COUNT - 1);
  const scale: ChartScale = {
    x: dayIndex => PLOT_PADDING + dayIndex * dayWidth,
    y: rating => PLOT_PADDING + PLOT_HEIGHT * (1 - rating / MAX_RATING),
  };

  return (
    <Row
      accessible
      isAlwaysLtr
      role="img"
      aria-label={t('insights.chart')}
      gap={spacing.sm}
      style={styles.chart}
    >
      <View style={styles.ratingAxis}>
        {GRID_RATINGS.map(rating => (
          <View key={rating} style={styles.ratingLabel}>
            <AppText
              variant="tab"
              weight="regular"
              color={colors.textSecondary}
            >
              {formatNumber(rating)}
            </AppText>
          </View>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_PADDING}>
          {GRID_RATINGS.map(scale.y).map(y => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.outline} />
          ))}
          {series.map(({ metric, dailyRatings }) => (
            <RatingSeries
              key={metric}
              dailyRatings={dailyRatings}
              color={metricColors[metric]}
              scale={scale}
            />
          ))}
        </Svg>
        <AxisLabels
          labels={[formatDate(startDate, 'short'), t('journal.today')]}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  // Each label is centered in a band around its grid line.
  ratingAxis: {
    marginVertical: PLOT_PADDING - GRID_SPACING / 2,
    pointerEvents: 'none',
  },
  ratingLabel: {
    alignItems: 'center',
    justifyContent: 'center',
    height: GRID_SPACING,
  },
  plot: { flex: 1, gap: spacing.xxs },
});
