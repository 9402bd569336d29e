import { createTestEntry } from '../../../../dev/testing/historyFixtures';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { summarizeJournal } from '../journalTrends';

const TODAY = '2027-01-08';

function summarizeLoudness(ratings: number[]) {
  const journal = ratings.map((loudness, index) =>
    createTestEntry(`2027-01-0${index + 1}`, { loudness }),
  );
  return summarizeJournal(journal, TODAY).metrics[0];
}

describe('summarizeJournal', () => {
  it('has no metrics without entries', () => {
    expect(summarizeJournal([], TODAY)).toEqual({
      range: { startDate: '2026-12-10', endDate: '2027-01-08' },
      entryCount: 0,
      metrics: [],
    });
  });

  it.each([
    ['2026-12-09', 0],
    ['2026-12-10', 1],
    ['2027-01-08', 1],
    ['2027-01-09', 0],
  ])('counts an entry on %s as %i', (date, expectedCount) => {
    expect(summarizeJournal([createTestEntry(date)], TODAY).entryCount).toBe(
      expectedCount,
    );
  });

  it('distinguishes a rating of 0 from a day without an entry', () => {
    const journal = [
      createTestEntry('2027-01-06', { loudness: 0 }),
      createTestEntry(TODAY, { loudness: 7 }),
    ];

    const [loudness] = summarizeJournal(journal, TODAY).metrics;

    expect(loudness?.dailyRatings.slice(26)).toEqual([null, 0, null, 7]);
  });

  it.each([
    ['starts', '2027-03-13', '2027-03-15'],
    ['ends', '2027-11-06', '2027-11-08'],
  ])('keeps one value per day when DST %s', (_, saturday, monday) => {
    setTimeZone('America/New_York');
    const journal = [createTestEntry(saturday), createTestEntry(monday)];

    const [loudness] = summarizeJournal(journal, monday).metrics;

    expect(loudness?.dailyRatings.slice(27)).toEqual([5, null, 5]);
  });

  it('averages only the days with an entry', () => {
    expect(summarizeLoudness([2, 7])?.mean).toBe(4.5);
  });

  it.each([
    [[9, 5, 1], null],
    [[8, 6, 4, 2], { direction: 'falling', earlierMean: 7, laterMean: 3 }],
    [[1, 1, 2, 3, 4], { direction: 'rising', earlierMean: 1, laterMean: 3 }],
    [[5, 5, 5, 6], { direction: 'rising', earlierMean: 5, laterMean: 5.5 }],
    [
      [5, 5, 5, 5, 5, 5, 5, 6],
      { direction: 'steady', earlierMean: 5, laterMean: 5.25 },
    ],
  ])('gives the ratings %j the trend %j', (ratings, expectedTrend) => {
    expect(summarizeLoudness(ratings)?.trend).toEqual(expectedTrend);
  });
});
