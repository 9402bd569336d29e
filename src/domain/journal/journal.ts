import { shallow } from 'zustand/vanilla/shallow';
import type { DateRange } from '../../utils/dateRange';
import type { LocalDate } from '../../utils/localDate';
import { findSuffixIndex, insertSortedRecord } from '../../utils/sortedRecords';
import {
  JOURNAL_METRICS,
  type JournalDraft,
  journalDraftSchema,
  type JournalEntry,
} from '../schemas/journal';

const MIN_SEVERE_DISTRESS = 9;
const MAX_VERY_LOW_MOOD = 1;

/** Returns the index of the first entry on or after `date`. */
function findDateIndex(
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

export function getEntriesInRange(
  journal: readonly JournalEntry[],
  { startDate, endDate }: DateRange,
): JournalEntry[] {
  return journal.slice(
    findDateIndex(journal, startDate),
    findSuffixIndex(journal, entry => entry.date > endDate),
  );
}

/** Inserts `record` in date order, in place of a record with the same date. */
export function upsertByDate<Item extends JournalDraft>(
  records: readonly Item[],
  record: Item,
): Item[] {
  return insertSortedRecord(omitDate(records, record.date), record, 'date');
}

export function omitDate<Item extends JournalDraft>(
  records: readonly Item[],
  date: LocalDate,
): Item[] {
  return records.filter(record => record.date !== date);
}

export function findJournalDraft(
  drafts: readonly JournalDraft[],
  date: LocalDate,
): JournalDraft | undefined {
  return drafts.find(draft => draft.date === date);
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
    loudness: null,
    distress: null,
    sleep: null,
    stress: null,
    mood: null,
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
    !shallow(new Set(draft.tags), new Set(initialDraft.tags)) ||
    !shallow(new Set(draft.customTags), new Set(initialDraft.customTags)) ||
    JOURNAL_METRICS.some(metric => draft[metric] !== initialDraft[metric])
  );
}

export function hasAnyRating(draft: JournalDraft): boolean {
  return JOURNAL_METRICS.some(metric => draft[metric] !== null);
}

export function hasAnyTag({ tags, customTags }: JournalDraft): boolean {
  return tags.length + customTags.length > 0;
}

export function isDraftEmpty(draft: JournalDraft): boolean {
  return !hasAnyRating(draft) && !hasAnyTag(draft) && draft.note.trim() === '';
}

export function shouldOfferSupport({ distress, mood }: JournalDraft): boolean {
  return (
    (distress !== null && distress >= MIN_SEVERE_DISTRESS) ||
    (mood !== null && mood <= MAX_VERY_LOW_MOOD)
  );
}
