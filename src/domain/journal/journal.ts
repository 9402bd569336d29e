import type { LocalDate } from '../../utils/localDate';
import { findSuffixIndex, insertSortedRecord } from '../../utils/sortedRecords';
import {
  JOURNAL_METRICS,
  type JournalDraft,
  journalDraftSchema,
  type JournalEntry,
} from '../schemas/journal';

/** A new entry starts mid-scale, so that yesterday's ratings do not anchor today's. */
const DEFAULT_RATING = 5;
const MIN_SEVERE_DISTRESS = 9;

/** Returns the index of the first entry on or after `date`. */
export function findDateIndex(
  journal: readonly JournalEntry[],
  date: LocalDate,
): number {
  return findSuffixIndex(journal, entry => entry.date >= date);
}

export function findJournalEntry(
  journal: readonly JournalEntry[],
  date: LocalDate,
): JournalEntry | undefined {
  const entry = journal[findDateIndex(journal, date)];
  return entry?.date === date ? entry : undefined;
}

/** Inserts `entry` in date order, in place of an entry with the same date. */
export function upsertJournalEntry(
  journal: readonly JournalEntry[],
  entry: JournalEntry,
): JournalEntry[] {
  return insertSortedRecord(omitDate(journal, entry.date), entry, 'date');
}

export function omitDate<Item extends JournalDraft>(
  records: readonly Item[],
  date: LocalDate,
): Item[] {
  return records.filter(record => record.date !== date);
}

export function listEntriesNewestFirst(
  journal: readonly JournalEntry[],
): JournalEntry[] {
  return journal.slice().reverse();
}

/** Returns what the form for `date` shows before any edit. */
export function createInitialDraft(
  journal: readonly JournalEntry[],
  date: LocalDate,
): JournalDraft {
  const entry = findJournalEntry(journal, date);
  if (entry) {
    // Parsing strips `id` and `updatedAt`.
    return journalDraftSchema.parse(entry);
  }
  return {
    date,
    loudness: DEFAULT_RATING,
    distress: DEFAULT_RATING,
    sleep: DEFAULT_RATING,
    stress: DEFAULT_RATING,
    mood: DEFAULT_RATING,
    tags: [],
    customTags: [],
    note: '',
  };
}

export function hasDraftChanges(
  journal: readonly JournalEntry[],
  draft: JournalDraft,
): boolean {
  const initialDraft = createInitialDraft(journal, draft.date);
  return (
    draft.note !== initialDraft.note ||
    JOURNAL_METRICS.some(metric => draft[metric] !== initialDraft[metric])
  );
}

export function isDistressSevere({ distress }: JournalDraft): boolean {
  return distress >= MIN_SEVERE_DISTRESS;
}
