import { createRange } from '../../../utils/math';
import { smoothRatings } from '../smoothRatings';

function createPoints(dayIndices: number[]) {
  return dayIndices.map(dayIndex => ({
    dayIndex,
    rating: dayIndex % 2 === 0 ? 2 : 8,
  }));
}

describe('smoothRatings', () => {
  it('averages out day-to-day changes', () => {
    const [segment] = smoothRatings(createPoints(createRange(30)), 30);

    expect(segment?.[15]?.rating).toBeCloseTo(5);
  });

  it('continues across a week without ratings', () => {
    expect(smoothRatings(createPoints([0, 1, 9, 10]), 30)).toHaveLength(1);
  });

  it('breaks at a longer gap', () => {
    expect(smoothRatings(createPoints([0, 1, 10, 11]), 30)).toHaveLength(2);
  });

  it('has no line for an isolated rating', () => {
    expect(smoothRatings(createPoints([4]), 30)).toEqual([]);
  });

  it('reduces ten years to 90 points', () => {
    expect(
      smoothRatings(createPoints(createRange(3650)), 3650)[0],
    ).toHaveLength(90);
  });
});
