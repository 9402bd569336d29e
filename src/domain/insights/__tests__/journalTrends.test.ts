import { createTestEntry } from '../../../../dev/testing/historyFixtures';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { simulateTrend } from '../../../../dev/testing/simulatedJournals';
import { measureSuccessRate } from '../../../../dev/testing/simulatedListeners';
import { calculateTrend, summarizeMetric } from '../journalTrends';

const RUN_COUNT = 2000;

function repeatRatings(ratings: number[], repeatCount: number): number[] {
  return Array.from({ length: repeatCount }, () => ratings).flat();
}

describe('summarizeMetric', () => {
  const entries = [
    createTestEntry('2027-01-02', { loudness: 0, mood: null }),
    createTestEntry('2027-01-03', { loudness: null, mood: null }),
    createTestEntry('2027-01-05', { loudness: 7, mood: null }),
  ];

  it('has a point for a rating of 0, but none for a missing rating', () => {
    expect(summarizeMetric(entries, 'loudness', '2027-01-01').points).toEqual([
      { dayIndex: 1, rating: 0 },
      { dayIndex: 4, rating: 7 },
    ]);
  });

  it('averages only the entries that rate the metric', () => {
    expect(summarizeMetric(entries, 'loudness', '2027-01-01').mean).toBe(3.5);
  });

  it('has no mean for a metric that was never rated', () => {
    expect(summarizeMetric(entries, 'mood', '2027-01-01').mean).toBeNull();
  });

  it.each([
    ['starts', '2027-03-13', '2027-03-15'],
    ['ends', '2027-11-06', '2027-11-08'],
  ])('counts whole days when DST %s', (_, saturday, monday) => {
    setTimeZone('America/New_York');

    const { points } = summarizeMetric(
      [createTestEntry(monday)],
      'mood',
      saturday,
    );

    expect(points).toMatchObject([{ dayIndex: 2 }]);
  });
});

describe('calculateTrend', () => {
  it('counts the ratings that are missing from ten', () => {
    expect(calculateTrend([9, 9, 1, 1])).toEqual({
      kind: 'insufficient',
      missingCount: 6,
    });
  });

  it('reports a clear fall with both means', () => {
    expect(calculateTrend([8, 7, 8, 7, 8, 3, 4, 3, 4, 3])).toEqual({
      kind: 'falling',
      earlierMean: 7.6,
      laterMean: 3.4,
    });
  });

  it('reports no change for a large difference between scattered ratings', () => {
    expect(calculateTrend([9, 2, 8, 5, 9, 1, 8, 2, 7, 3]).kind).toBe('unclear');
  });

  it('reports no change for a certain difference under 1 point', () => {
    const ratings = [
      ...repeatRatings([4, 4], 50),
      ...repeatRatings([4, 5], 50),
    ];

    expect(calculateTrend(ratings).kind).toBe('unclear');
  });

  it('reports a rise of exactly 1 point, from 3.6 to 4.6', () => {
    const ratings = [
      ...repeatRatings([3, 4, 3, 4, 4], 4),
      ...repeatRatings([4, 5, 4, 5, 5], 4),
    ];

    expect(calculateTrend(ratings).kind).toBe('rising');
  });

  it('reports a change between two constant halves', () => {
    expect(calculateTrend([7, 7, 7, 7, 7, 4, 4, 4, 4, 4]).kind).toBe('falling');
  });

  it.each([10, 30, 90])(
    'mistakes chance for change in at most 6%% of runs with %i entries',
    entryCount => {
      const falseTrendRate = measureSuccessRate(
        random => simulateTrend(random, entryCount, 0).kind !== 'unclear',
        RUN_COUNT,
      );

      expect(falseTrendRate).toBeLessThanOrEqual(0.06);
    },
  );

  it('finds a 2-point change in at least 70% of runs with 30 entries', () => {
    const detectionRate = measureSuccessRate(
      random => simulateTrend(random, 30, -2).kind === 'falling',
      RUN_COUNT,
    );

    expect(detectionRate).toBeGreaterThanOrEqual(0.7);
  });
});
