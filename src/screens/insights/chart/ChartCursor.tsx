import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import type { RatingPoint } from '../../../domain/insights/journalTrends';
import { MAX_RATING } from '../../../domain/schemas/journal';
import { colors } from '../../../theme/colors';
import { PLOT_HEIGHT, type PlotGeometry } from './plotGeometry';

const MARKER_RADIUS = 5;

interface ChartCursorProps {
  /** Must not be empty. */
  points: readonly RatingPoint[];
  selectedPoint: RatingPoint | undefined;
  valueText: string;
  geometry: PlotGeometry;
  onSelect(point: RatingPoint): void;
}

/** Selects the point nearest to a touch. A screen reader steps through the points as through a slider. */
export function ChartCursor({
  points,
  selectedPoint,
  valueText,
  geometry: { width, getX, getY },
  onSelect,
}: ChartCursorProps) {
  const { t } = useTranslation();
  const selectedIndex = selectedPoint && points.indexOf(selectedPoint);

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    const getDistance = ({ dayIndex }: RatingPoint) =>
      Math.abs(getX(dayIndex) - nativeEvent.locationX);
    onSelect(
      points.reduce((nearest, point) =>
        getDistance(point) < getDistance(nearest) ? point : nearest,
      ),
    );
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const point =
      selectedIndex === undefined
        ? points.at(-1)
        : points[selectedIndex + step];
    if (point) {
      onSelect(point);
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('insights.chart')}
      aria-valuemin={0}
      aria-valuemax={points.length - 1}
      aria-valuenow={selectedIndex ?? points.length - 1}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      style={styles.touchArea}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    >
      {selectedPoint && (
        <Svg width={width} height={PLOT_HEIGHT}>
          <Line
            x1={getX(selectedPoint.dayIndex)}
            x2={getX(selectedPoint.dayIndex)}
            y1={getY(0)}
            y2={getY(MAX_RATING)}
            stroke={colors.textSecondary}
          />
          <Circle
            cx={getX(selectedPoint.dayIndex)}
            cy={getY(selectedPoint.rating)}
            r={MARKER_RADIUS}
            fill={colors.inverseSurface}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so no child may receive the touch.
  touchArea: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only' },
});
