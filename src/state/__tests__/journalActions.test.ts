import { SAMPLE_INTAKE } from '../../../dev/scenarios/createScenarioData';
import { createTestContext } from '../../../dev/testing/createTestContext';
import {
  createTestDraft,
  createTestEntry,
} from '../../../dev/testing/historyFixtures';
import { setTimeZone } from '../../../dev/testing/setTimeZone';
import { createPlan } from '../../domain/intake/plan';
import { createInitialDraft } from '../../domain/journal/journal';
import {
  deleteJournalEntry,
  discardJournalDraft,
  moveJournalDraft,
  saveJournalDraft,
  saveJournalEntry,
} from '../journalActions';

const TODAY = '2027-01-08';

function createContextWithDraft() {
  return createTestContext({
    data: {
      journal: [createTestEntry('2027-01-06'), createTestEntry(TODAY)],
      journalDrafts: [createTestDraft(TODAY, { note: 'Unfinished' })],
    },
  });
}

describe('saveJournalEntry', () => {
  it('updates the entry with the same date and keeps its id', () => {
    const context = createTestContext({
      data: { journal: [createTestEntry(TODAY)] },
    });

    saveJournalEntry(context, createTestDraft(TODAY, { loudness: 2 }));

    expect(context.store.getState().journal).toMatchObject([
      {
        id: 'entry-2027-01-08',
        loudness: 2,
        updatedAt: '2027-01-08T20:00:00.000Z',
      },
    ]);
  });

  it('inserts a past date in order', () => {
    const context = createContextWithDraft();

    saveJournalEntry(context, createTestDraft('2027-01-07'));

    expect(context.store.getState().journal.map(({ date }) => date)).toEqual([
      '2027-01-06',
      '2027-01-07',
      '2027-01-08',
    ]);
  });

  it('removes the draft of its date', () => {
    const context = createContextWithDraft();

    saveJournalEntry(context, createTestDraft(TODAY));

    expect(context.store.getState().journalDrafts).toEqual([]);
  });

  it('trims the note', () => {
    const context = createTestContext();

    saveJournalEntry(context, createTestDraft(TODAY, { note: ' Calm day\n' }));

    expect(context.store.getState().journal[0]?.note).toBe('Calm day');
  });

  it('marks the journal plan step as done', () => {
    const plan = createPlan({
      ...SAMPLE_INTAKE,
      sleepImpact: 0,
      focusImpact: 0,
    });
    const context = createTestContext({ data: { plan } });

    saveJournalEntry(context, createTestDraft(TODAY));

    expect(context.store.getState().plan).toMatchObject([
      { kind: 'tune', done: false },
      { kind: 'journal', done: true },
    ]);
  });

  it('stores nothing for a form with only a blank note', () => {
    const context = createTestContext();

    saveJournalEntry(context, { ...createInitialDraft([], TODAY), note: ' ' });

    expect(context.store.getState().journal).toEqual([]);
  });

  it('stores nothing for a future date', () => {
    const context = createTestContext();

    saveJournalEntry(context, createTestDraft('2027-01-09'));

    expect(context.store.getState().journal).toEqual([]);
  });

  it.each([
    ['2027-01-09', '2027-01-08T23:59:59-05:00', 'futureDate'],
    ['2027-01-09', '2027-01-09T00:00:00-05:00', 'saved'],
    // March 14 has 23 hours, and November 7 has 25.
    ['2027-03-15', '2027-03-14T23:59:59-04:00', 'futureDate'],
    ['2027-03-15', '2027-03-15T00:00:00-04:00', 'saved'],
    ['2027-11-08', '2027-11-07T23:59:59-05:00', 'futureDate'],
    ['2027-11-08', '2027-11-08T00:00:00-05:00', 'saved'],
  ])('for %s at %s in New York returns %s', (date, now, expectedOutcome) => {
    setTimeZone('America/New_York');
    const context = createTestContext();
    context.services.clock.setNow(now);

    expect(saveJournalEntry(context, createTestDraft(date))).toBe(
      expectedOutcome,
    );
  });

  it('updates an entry that westward travel has put in the future', () => {
    setTimeZone('Asia/Tokyo');
    const context = createTestContext();
    saveJournalEntry(context, createTestDraft('2027-01-09'));
    setTimeZone('America/Los_Angeles');

    saveJournalEntry(context, createTestDraft('2027-01-09', { mood: 8 }));

    expect(context.store.getState().journal).toMatchObject([
      { date: '2027-01-09', mood: 8 },
    ]);
  });
});

describe('saveJournalDraft', () => {
  it('keeps one draft per date', () => {
    const context = createContextWithDraft();

    saveJournalDraft(context, createTestDraft('2027-01-07', { mood: 1 }));
    saveJournalDraft(context, createTestDraft('2027-01-07', { mood: 2 }));

    expect(context.store.getState().journalDrafts).toMatchObject([
      { date: '2027-01-08', note: 'Unfinished' },
      { date: '2027-01-07', mood: 2 },
    ]);
  });

  it('removes a draft that equals the saved entry', () => {
    const context = createContextWithDraft();

    saveJournalDraft(context, createTestDraft(TODAY));

    expect(context.store.getState().journalDrafts).toEqual([]);
  });
});

describe('deleteJournalEntry', () => {
  it('removes the entry and the draft of that date', () => {
    const context = createContextWithDraft();

    deleteJournalEntry(context, TODAY);

    expect(context.store.getState()).toMatchObject({
      journal: [{ date: '2027-01-06' }],
      journalDrafts: [],
    });
  });
});

describe('discardJournalDraft', () => {
  it('removes the draft and keeps the entry', () => {
    const context = createContextWithDraft();

    discardJournalDraft(context, TODAY);

    expect(context.store.getState()).toMatchObject({
      journal: [{ date: '2027-01-06' }, { date: '2027-01-08' }],
      journalDrafts: [],
    });
  });
});

describe('moveJournalDraft', () => {
  it('does not move the edit of a saved entry', () => {
    const context = createContextWithDraft();

    moveJournalDraft(context, TODAY, '2027-01-07');

    expect(context.store.getState().journalDrafts).toMatchObject([
      { date: TODAY },
    ]);
  });

  it('does not replace another draft', () => {
    const journalDrafts = [
      createTestDraft('2027-01-07'),
      createTestDraft(TODAY),
    ];
    const context = createTestContext({ data: { journalDrafts } });

    moveJournalDraft(context, TODAY, '2027-01-07');

    expect(context.store.getState().journalDrafts).toEqual(journalDrafts);
  });
});
