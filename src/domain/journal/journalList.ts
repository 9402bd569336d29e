import type { JournalDraft, JournalEntry } from '../schemas/journal';
import { upsertByDate } from './journal';

export type JournalRecord = JournalEntry | JournalDraft;

export function isDraft(record: JournalRecord): boolean {
  return !('id' in record);
}

/** Lists one record per date, newest first. A draft takes the place of its date's entry. */
export function listJournalRecords(
  journal: readonly JournalEntry[],
  drafts: readonly JournalDraft[],
): JournalRecord[] {
  return drafts
    .reduce<JournalRecord[]>(upsertByDate, journal.slice())
    .reverse();
}
