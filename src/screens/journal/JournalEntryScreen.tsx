import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useDayLabel } from '../../hooks/useDayLabel';
import type { StackScreenProps } from '../../navigation/routes';
import { deleteJournalEntry } from '../../state/journalActions';
import { DiscardDialog } from './form/DiscardDialog';
import { JournalForm } from './form/JournalForm';
import { useJournalForm } from './form/useJournalForm';

type Status = 'editing' | 'confirmingDelete' | 'confirmingDiscard' | 'closing';

export function JournalEntryScreen({
  navigation,
  route,
}: StackScreenProps<'JournalEntry'>) {
  const { t } = useTranslation();
  const { date } = route.params;
  const dayLabel = useDayLabel(date);
  const form = useJournalForm(date);
  const runDeleteJournalEntry = useAction(deleteJournalEntry);
  const [status, setStatus] = useState<Status>('editing');

  const isClosing = status === 'closing';
  usePreventRemove(form.hasUnstoredChanges && !isClosing, () =>
    setStatus('confirmingDiscard'),
  );
  // Going back must wait for the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  function handleSave() {
    if (form.saveEntry()) {
      setStatus('closing');
    }
  }

  function handleDelete() {
    if (runDeleteJournalEntry(date).isSaved) {
      showToast(t('journal.deleted'));
      setStatus('closing');
    }
  }

  function handleDiscard() {
    // Closes even if the write fails, so that full storage cannot block leaving.
    form.discardDraft();
    setStatus('closing');
  }

  const deleteButton = form.hasEntry && (
    <IconButton
      icon="trash-outline"
      label={t('journal.delete')}
      onPress={() => setStatus('confirmingDelete')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={dayLabel} trailing={deleteButton} />}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <JournalForm form={form} />
      {form.hasChanges && (
        <Button
          variant="text"
          label={t('journal.discard')}
          onPress={() => setStatus('confirmingDiscard')}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={status === 'confirmingDelete'}
        title={t('journal.deleteTitle')}
        message={t('journal.irreversible')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onDismiss={() => setStatus('editing')}
      />
      <DiscardDialog
        isVisible={status === 'confirmingDiscard'}
        onConfirm={handleDiscard}
        onDismiss={() => setStatus('editing')}
      />
    </Screen>
  );
}
