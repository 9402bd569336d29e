import { Circle, G } from 'react-native-svg';
// VictoryLine draws with this component, but would bundle victory-core twice.
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';

const LINE_STYLE = { strokeWidth: 2.5, strokeLinecap: 'round' };
const DOT_RADIUS = 3.5;

export interface ChartScale {
  x(dayIndex: number): number;
  y(rating: number): number;
}

interface RatingSeriesProps {
  dailyRatings: readonly (number | null)[];
  color: string;
  scale: ChartScale;
}

/** A line that breaks at each null. A dot ends each run, so an isolated day is visible. */
export function RatingSeries({
  dailyRatings,
  color,
  scale,
}: RatingSeriesProps) {
  function renderEndDot(rating: number | null, dayIndex: number) {
    const nextRating = dailyRatings[dayIndex + 1] ?? null;
    if (rating === null || nextRating !== null) {
      return null;
    }
    return (
      <Circle
        key={dayIndex}
        cx={scale.x(dayIndex)}
        cy={scale.y(rating)}
        r={DOT_RADIUS}
        fill={color}
      />
    );
  }

  return (
    <G>
      <Curve
        data={dailyRatings.map((rating, dayIndex) => ({
          _x: dayIndex,
          _y: rating,
        }))}
        scale={scale}
        interpolation="monotoneX"
        style={{ ...LINE_STYLE, stroke: color }}
      />
      {dailyRatings.map(renderEndDot)}
    </G>
  );
}
