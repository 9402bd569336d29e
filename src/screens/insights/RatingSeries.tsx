import { Circle, G } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { MAX_RATING } from '../../domain/schemas/journal';

const LINE_STYLE = { strokeWidth: 2.5, strokeLinecap: 'round' } as const;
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
  const lastDayIndex = dailyRatings.length - 1;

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
      <VictoryLine
        standalone={false}
        groupComponent={<G />}
        data={dailyRatings.map((rating, dayIndex) => ({
          x: dayIndex,
          y: rating,
        }))}
        domain={{ x: [0, lastDayIndex], y: [0, MAX_RATING] }}
        range={{
          x: [scale.x(0), scale.x(lastDayIndex)],
          y: [scale.y(0), scale.y(MAX_RATING)],
        }}
        interpolation="monotoneX"
        style={{ data: { ...LINE_STYLE, stroke: color } }}
      />
      {dailyRatings.map(renderEndDot)}
    </G>
  );
}
