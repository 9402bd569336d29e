import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  createInitialDraft,
  findJournalEntry,
} from '../../domain/journal/journal';
import type { JournalDraft } from '../../domain/schemas/journal';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { saveJournalDraft, saveJournalEntry } from '../../state/journalActions';
import type { LocalDate } from '../../utils/localDate';

/** The state of the journal form for `date`. Every change is stored as a draft. */
export function useJournalForm(date: LocalDate) {
  const { t } = useTranslation();
  const journal = useAppData(data => data.journal);
  const storedDraft = useAppData(data =>
    data.journalDrafts.find(draft => draft.date === date),
  );
  const runSaveJournalDraft = useAction(saveJournalDraft);
  const runSaveJournalEntry = useAction(saveJournalEntry);
  const [unstoredDraft, setUnstoredDraft] = useState<JournalDraft | null>(null);
  const changedDraft = unstoredDraft ?? storedDraft;
  const draft = changedDraft ?? createInitialDraft(journal, date);

  function updateDraft(changes: Partial<JournalDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setUnstoredDraft(runSaveJournalDraft(nextDraft).isSaved ? null : nextDraft);
  }

  /** Returns whether the entry was saved. */
  function saveEntry(): boolean {
    const result = runSaveJournalEntry(draft);
    if (!result.isSaved) {
      return false;
    }
    if (result.value === 'futureDate') {
      showToast(t('journal.futureDate'), 'error');
      return false;
    }
    setUnstoredDraft(null);
    Keyboard.dismiss();
    showToast(t('journal.saved'));
    return true;
  }

  return {
    draft,
    hasEntry: findJournalEntry(journal, date) !== undefined,
    hasChanges: changedDraft !== undefined,
    /** The last write of the draft failed, so unmounting would lose changes. */
    hasUnstoredChanges: unstoredDraft !== null,
    updateDraft,
    saveEntry,
  };
}
