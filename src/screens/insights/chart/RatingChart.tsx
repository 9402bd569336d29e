import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { RatingSeries } from '../../../domain/insights/journalTrends';
import type { ProgramSpan } from '../../../domain/insights/programSpans';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { countDays, type DateRange } from '../../../utils/dateRange';
import { addLocalDays } from '../../../utils/localDate';
import {
  createPlotGeometry,
  GRID_RATINGS,
  GRID_SPACING,
  PLOT_PADDING,
  type PlotGeometry,
} from './plotGeometry';
import { ProgramLabels } from './ProgramLabels';
import { RatingPlot } from './RatingPlot';

/** A longer range is labeled with months and years. */
const MAX_DAY_COUNT_FOR_DAY_LABELS = 180;

export interface RatingChartProps {
  range: DateRange;
  series: RatingSeries;
  programSpans: readonly ProgramSpan[];
  /** Returns an element that covers the plot. */
  renderOverlay?(geometry: PlotGeometry): ReactNode;
}

/** The plot between its two axes. */
export function RatingChart({
  range,
  series,
  programSpans,
  renderOverlay,
}: RatingChartProps) {
  const { formatDate, formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const [width, setWidth] = useState(0);
  const dayCount = countDays(range);
  const geometry = useMemo(
    () => createPlotGeometry(width, dayCount),
    [width, dayCount],
  );
  const { startDate, endDate } = range;
  const axisDates = isLargeText
    ? [startDate, endDate]
    : [startDate, addLocalDays(startDate, Math.floor(dayCount / 2)), endDate];
  const dateStyle =
    dayCount > MAX_DAY_COUNT_FOR_DAY_LABELS ? 'shortMonth' : 'short';

  return (
    <Row isAlwaysLtr gap={spacing.sm} style={styles.chart}>
      <View aria-hidden style={styles.ratingAxis}>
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
        <View>
          <RatingPlot
            series={series}
            programSpans={programSpans}
            geometry={geometry}
          />
          <ProgramLabels programSpans={programSpans} geometry={geometry} />
          {renderOverlay?.(geometry)}
        </View>
        <AxisLabels
          labels={axisDates.map(date => formatDate(date, dateStyle))}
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
  plot: { flex: 1 },
});
