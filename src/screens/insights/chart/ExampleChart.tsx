import { View } from 'react-native';
import type { RatingSeries } from '../../../domain/insights/journalTrends';
import { useToday } from '../../../hooks/useClockValue';
import { getTrailingRange } from '../../../utils/dateRange';
import { RatingChart } from './RatingChart';

/** They rise and fall, so that the example promises no improvement. */
const RATINGS = [
  5, 4, 5, 6, 6, 7, 6, 8, 7, 6, 7, 5, 4, 5, 3, 4, 3, 4, 4, 6, 5, 7, 6, 7, 5, 6,
  4, 5, 5, 4,
];
const SERIES: RatingSeries = {
  metric: 'distress',
  points: RATINGS.map((rating, dayIndex) => ({ dayIndex, rating })),
};

/** The chart of Insights with invented ratings. Label it as an example. */
export function ExampleChart() {
  const range = getTrailingRange(useToday(), RATINGS.length);
  return (
    <View aria-hidden>
      <RatingChart range={range} series={SERIES} programSpans={[]} />
    </View>
  );
}
