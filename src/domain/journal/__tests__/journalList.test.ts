import {
  createTestDraft,
  createTestEntry,
} from '../../../../dev/testing/historyFixtures';
import { listJournalRecords } from '../journalList';

describe('listJournalRecords', () => {
  it('orders entries and drafts together, newest first', () => {
    const records = listJournalRecords(
      [createTestEntry('2027-01-02'), createTestEntry('2027-01-06')],
      [createTestDraft('2027-01-04')],
    );

    expect(records.map(({ date }) => date)).toEqual([
      '2027-01-06',
      '2027-01-04',
      '2027-01-02',
    ]);
  });

  it('lists a draft in place of the entry that it edits', () => {
    const draft = createTestDraft('2027-01-02', { mood: 9 });

    expect(
      listJournalRecords([createTestEntry('2027-01-02')], [draft]),
    ).toEqual([draft]);
  });
});
