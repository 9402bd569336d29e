import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  createInitialDraft,
  findJournalDraft,
  findJournalEntry,
} from '../../../domain/journal/journal';
import type { JournalDraft } from '../../../domain/schemas/journal';
import { showToast } from '../../../hooks/showToast';
import { useAction } from '../../../hooks/useAction';
import { useAppData, useAppDataReader } from '../../../hooks/useAppData';
import {
  discardJournalDraft,
  saveJournalDraft,
  saveJournalEntry,
} from '../../../state/journalActions';
import type { LocalDate } from '../../../utils/localDate';

export type JournalFormState = ReturnType<typeof useJournalForm>;

/** The state of the journal form for `date`. Every change is stored as a draft. */
export function useJournalForm(date: LocalDate) {
  const { t } = useTranslation();
  const journal = useAppData(data => data.journal);
  const storedDraft = useAppData(data =>
    findJournalDraft(data.journalDrafts, date),
  );
  const readAppData = useAppDataReader();
  const runSaveJournalDraft = useAction(saveJournalDraft);
  const runSaveJournalEntry = useAction(saveJournalEntry);
  const runDiscardJournalDraft = useAction(discardJournalDraft);
  const [unstoredDraft, setUnstoredDraft] = useState<JournalDraft | null>(null);
  const changedDraft = unstoredDraft ?? storedDraft;
  const draft = changedDraft ?? createInitialDraft(journal, date);

  // It reads the stored draft when called, so that typing does not change its identity.
  const updateDraft = useCallback(
    (changes: Partial<JournalDraft>) => {
      const currentDraft =
        unstoredDraft ??
        findJournalDraft(readAppData().journalDrafts, date) ??
        createInitialDraft(journal, date);
      const nextDraft = { ...currentDraft, ...changes };
      const { isSaved } = runSaveJournalDraft(nextDraft);
      setUnstoredDraft(isSaved ? null : nextDraft);
    },
    [date, journal, readAppData, runSaveJournalDraft, unstoredDraft],
  );

  /** Returns whether the entry was saved. */
  function saveEntry(): boolean {
    const result = runSaveJournalEntry(draft);
    if (!result.isSaved) {
      return false;
    }
    if (result.value !== 'saved') {
      showToast(t(`journal.${result.value}`), 'error');
      return false;
    }
    setUnstoredDraft(null);
    Keyboard.dismiss();
    showToast(t('journal.saved'));
    return true;
  }

  function discardDraft(): void {
    setUnstoredDraft(null);
    runDiscardJournalDraft(date);
  }

  return {
    draft,
    hasEntry: findJournalEntry(journal, date) !== undefined,
    hasChanges: changedDraft !== undefined,
    /** The last write of the draft failed, so unmounting would lose changes. */
    hasUnstoredChanges: unstoredDraft !== null,
    updateDraft,
    saveEntry,
    discardDraft,
  };
}
