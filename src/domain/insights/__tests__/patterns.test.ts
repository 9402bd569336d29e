import {
  createTestEntry,
  createTestSession,
} from '../../../../dev/testing/historyFixtures';
import { simulatePatterns } from '../../../../dev/testing/simulatedJournals';
import { measureSuccessRate } from '../../../../dev/testing/simulatedListeners';
import { getTrailingRange, listDates } from '../../../utils/dateRange';
import type { JournalDraft } from '../../schemas/journal';
import { findPatterns } from '../patterns';

const RANGE = getTrailingRange('2027-01-08', 20);
const RUN_COUNT = 1000;

/** The first `hardDayCount` days have a distress of 8, and the others of 3. */
function createJournal(
  hardDayFields: Partial<JournalDraft>,
  otherDayFields: Partial<JournalDraft> = {},
  hardDayCount = 6,
) {
  return listDates(RANGE).map((date, index) =>
    createTestEntry(
      date,
      index < hardDayCount
        ? { distress: 8, ...hardDayFields }
        : { distress: 3, ...otherDayFields },
    ),
  );
}

describe('findPatterns', () => {
  it('gives both means and both counts', () => {
    expect(
      findPatterns(createJournal({ tags: ['alcohol'] }), [], RANGE),
    ).toEqual([
      {
        factor: { kind: 'tag', tag: 'alcohol' },
        withFactor: { dayCount: 6, meanDistress: 8 },
        withoutFactor: { dayCount: 14, meanDistress: 3 },
      },
    ]);
  });

  it.each([
    [{ sleep: 3 }, { kind: 'poorSleep' }],
    [{ stress: 7 }, { kind: 'highStress' }],
    [{ customTags: ['Travel'] }, { kind: 'customTag', name: 'Travel' }],
  ])('counts %j as the factor %j', (fields, factor) => {
    expect(findPatterns(createJournal(fields), [], RANGE)).toMatchObject([
      { factor },
    ]);
  });

  it('compares the days with and without listening', () => {
    const sessions = listDates(RANGE)
      .slice(6)
      .map(date => createTestSession(`${date}T12:00:00Z`));

    expect(findPatterns(createJournal({}), sessions, RANGE)).toMatchObject([
      { factor: { kind: 'listening' }, withFactor: { meanDistress: 3 } },
    ]);
  });

  it('does not count unrated sleep as good sleep', () => {
    expect(
      findPatterns(createJournal({ sleep: 1 }, { sleep: null }), [], RANGE),
    ).toEqual([]);
  });

  it('does not count the days before any tag as days without one', () => {
    expect(
      findPatterns(createJournal({}, { tags: ['caffeine'] }), [], RANGE),
    ).toEqual([]);
  });

  it('compares a built-in tag with earlier days once any tag was used', () => {
    const journal = createJournal({ tags: ['unwell'] }, { tags: ['exercise'] });

    expect(findPatterns(journal, [], RANGE)).toContainEqual({
      factor: { kind: 'tag', tag: 'exercise' },
      withFactor: { dayCount: 14, meanDistress: 3 },
      withoutFactor: { dayCount: 6, meanDistress: 8 },
    });
  });

  it('does not count the days before a custom tag as days without it', () => {
    expect(
      findPatterns(createJournal({}, { customTags: ['Travel'] }), [], RANGE),
    ).toEqual([]);
  });

  it('needs five days with the factor', () => {
    expect(findPatterns(createJournal({ sleep: 1 }, {}, 4), [], RANGE)).toEqual(
      [],
    );
  });

  it('returns at most three patterns', () => {
    const journal = createJournal({
      sleep: 1,
      stress: 9,
      tags: ['alcohol', 'unwell'],
    });

    expect(findPatterns(journal, [], RANGE)).toHaveLength(3);
  });

  it('mistakes chance for a pattern in at most 5% of runs', () => {
    const falsePatternRate = measureSuccessRate(
      random => simulatePatterns(random, 0).length > 0,
      RUN_COUNT,
    );

    expect(falsePatternRate).toBeLessThanOrEqual(0.05);
  });

  it('finds a 2-point pattern in at least 90% of runs', () => {
    const detectionRate = measureSuccessRate(
      random =>
        simulatePatterns(random, 2).some(
          ({ factor }) => factor.kind === 'poorSleep',
        ),
      RUN_COUNT,
    );

    expect(detectionRate).toBeGreaterThanOrEqual(0.9);
  });
});
