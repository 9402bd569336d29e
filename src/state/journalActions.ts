import { markPlanStepDone } from '../domain/intake/plan';
import {
  findJournalDraft,
  findJournalEntry,
  hasDraftChanges,
  isDraftEmpty,
  omitDate,
  upsertByDate,
} from '../domain/journal/journal';
import type { JournalDraft } from '../domain/schemas/journal';
import { type LocalDate, toLocalDate } from '../utils/localDate';
import { createId } from '../utils/random';
import type { StateContext } from './StateContext';

/** Stores the form's contents. A draft that changes nothing is removed. */
export function saveJournalDraft(
  { store }: StateContext,
  draft: JournalDraft,
): void {
  const { journal, journalDrafts } = store.getState();
  const otherDrafts = omitDate(journalDrafts, draft.date);
  store.commitChanges({
    journalDrafts: hasDraftChanges(journal, draft)
      ? [...otherDrafts, draft]
      : otherDrafts,
  });
}

/** Creates or updates the entry for `draft.date`, and removes that date's draft. */
export function saveJournalEntry(
  { store, services }: StateContext,
  draft: JournalDraft,
): 'saved' | 'emptyForm' | 'futureDate' {
  if (isDraftEmpty(draft)) {
    return 'emptyForm';
  }
  const { journal, journalDrafts, plan } = store.getState();
  const now = services.clock.getNow();
  const existingEntry = findJournalEntry(journal, draft.date);
  // After westward travel an existing entry can be dated tomorrow; it stays editable.
  if (!existingEntry && draft.date > toLocalDate(now)) {
    return 'futureDate';
  }
  store.commitChanges({
    journal: upsertByDate(journal, {
      ...draft,
      id: existingEntry?.id ?? createId(now, services.random),
      note: draft.note.trim(),
      updatedAt: now.toISOString(),
    }),
    journalDrafts: omitDate(journalDrafts, draft.date),
    plan: markPlanStepDone(plan, 'journal'),
  });
  return 'saved';
}

/** Deletes both the entry and the draft for `date`. */
export function deleteJournalEntry(
  { store }: StateContext,
  date: LocalDate,
): void {
  const { journal, journalDrafts } = store.getState();
  store.commitChanges({
    journal: omitDate(journal, date),
    journalDrafts: omitDate(journalDrafts, date),
  });
}

export function discardJournalDraft(
  { store }: StateContext,
  date: LocalDate,
): void {
  store.commitChanges({
    journalDrafts: omitDate(store.getState().journalDrafts, date),
  });
}

/** Gives the draft of a new entry another date. It replaces no draft, and moves no edit of a saved entry. */
export function moveJournalDraft(
  { store }: StateContext,
  sourceDate: LocalDate,
  targetDate: LocalDate,
): void {
  const { journal, journalDrafts } = store.getState();
  const draft = findJournalDraft(journalDrafts, sourceDate);
  if (
    draft &&
    !findJournalEntry(journal, sourceDate) &&
    !findJournalDraft(journalDrafts, targetDate)
  ) {
    store.commitChanges({
      journalDrafts: [
        ...omitDate(journalDrafts, sourceDate),
        { ...draft, date: targetDate },
      ],
    });
  }
}

export function addJournalTag({ store }: StateContext, name: string): void {
  const { journalTagNames } = store.getState();
  store.commitChanges({ journalTagNames: [...journalTagNames, name] });
}

/** The form stops offering `name`. Entries keep it. */
export function removeJournalTag({ store }: StateContext, name: string): void {
  const { journalTagNames } = store.getState();
  store.commitChanges({
    journalTagNames: journalTagNames.filter(tagName => tagName !== name),
  });
}
