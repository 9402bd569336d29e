import {
  createTestEntry,
  createTestSession,
} from '../../../../dev/testing/historyFixtures';
import { summarizePeriod } from '../periodSummary';

const TODAY = '2027-01-08';
const EMPTY_HISTORY = { journal: [], sessions: [], programs: [], cbt: [] };

describe('summarizePeriod', () => {
  it.each([
    ['last30Days', '2026-12-10'],
    ['last90Days', '2026-10-11'],
    ['lastYear', '2026-01-09'],
    ['all', '2026-12-10'],
  ] as const)('starts %s of an empty history on %s', (period, startDate) => {
    expect(summarizePeriod(EMPTY_HISTORY, period, TODAY).range).toEqual({
      startDate,
      endDate: TODAY,
    });
  });

  it('starts all time at the first record', () => {
    const history = {
      ...EMPTY_HISTORY,
      journal: [createTestEntry('2025-06-01')],
      sessions: [createTestSession('2024-03-05T12:00:00Z')],
    };

    expect(summarizePeriod(history, 'all', TODAY).range.startDate).toBe(
      '2024-03-05',
    );
  });

  it('includes the entries of the first and the last day, and none beyond', () => {
    const journal = ['2026-12-09', '2026-12-10', TODAY, '2027-01-09'].map(
      date => createTestEntry(date),
    );

    const { entries } = summarizePeriod(
      { ...EMPTY_HISTORY, journal },
      'last30Days',
      TODAY,
    );

    expect(entries).toMatchObject([{ date: '2026-12-10' }, { date: TODAY }]);
  });
});
