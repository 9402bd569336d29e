import { memo, useId } from 'react';
import Svg, {
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { createDotPath } from '../../../domain/insights/chartPaths';
import type { RatingSeries } from '../../../domain/insights/journalTrends';
import type { ProgramSpan } from '../../../domain/insights/programSpans';
import { smoothRatings } from '../../../domain/insights/smoothRatings';
import { MAX_RATING } from '../../../domain/schemas/journal';
import { colors, metricColors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { clamp } from '../../../utils/math';
import {
  getSpanBounds,
  GRID_RATINGS,
  PLOT_HEIGHT,
  type PlotGeometry,
} from './plotGeometry';

const LINE_STYLE = { strokeWidth: 3, strokeLinecap: 'round' } as const;
const AREA_OPACITY = 0.28;
const DOT_OPACITY = 0.55;
const MIN_DOT_SIZE = 1.5;
const MAX_DOT_SIZE = 5;

interface RatingPlotProps {
  series: RatingSeries;
  programSpans: readonly ProgramSpan[];
  geometry: PlotGeometry;
}

function RatingPlotView({ series, programSpans, geometry }: RatingPlotProps) {
  const gradientId = useId();
  const { width, dayCount, dayWidth, getX, getY } = geometry;
  const color = metricColors[series.metric];
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={AREA_OPACITY} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {programSpans.map((span, index) => (
        <Rect
          key={index}
          {...getSpanBounds(span, geometry)}
          y={getY(MAX_RATING)}
          height={getY(0) - getY(MAX_RATING)}
          rx={spacing.xs}
          fill={colors.primaryTint}
        />
      ))}
      {GRID_RATINGS.map(getY).map(y => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={colors.outline} />
      ))}
      <Path
        d={createDotPath(series.points, geometry)}
        stroke={color}
        strokeOpacity={series.points.length > 1 ? DOT_OPACITY : 1}
        strokeWidth={clamp(dayWidth + 1, MIN_DOT_SIZE, MAX_DOT_SIZE)}
        strokeLinecap="round"
      />
      {smoothRatings(series.points, dayCount).map((segment, index) => (
        <VictoryArea
          key={index}
          standalone={false}
          groupComponent={<G />}
          data={segment}
          x="dayIndex"
          y="rating"
          domain={{ x: [0, dayCount], y: [0, MAX_RATING] }}
          range={{
            x: [getX(0), getX(dayCount)],
            y: [getY(0), getY(MAX_RATING)],
          }}
          interpolation="monotoneX"
          style={{
            data: { ...LINE_STYLE, stroke: color, fill: `url(#${gradientId})` },
          }}
        />
      ))}
    </Svg>
  );
}

/** Program spans, a dot per rating and the smoothed line. */
export const RatingPlot = memo(RatingPlotView);
