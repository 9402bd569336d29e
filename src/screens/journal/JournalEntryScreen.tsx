import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { useDayLabel } from '../../hooks/useDayLabel';
import type { StackScreenProps } from '../../navigation/routes';
import {
  deleteJournalEntry,
  discardJournalDraft,
} from '../../state/journalActions';
import { spacing } from '../../theme/layout';
import { JournalForm } from './JournalForm';
import { useFormAutoScroll } from './useFormAutoScroll';
import { useJournalForm } from './useJournalForm';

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
  const runDiscardJournalDraft = useAction(discardJournalDraft);
  const [status, setStatus] = useState<Status>('editing');
  const scrollViewRef = useRef<ScrollView>(null);
  const { handleViewportLayout, scrollHandlers } = useFormAutoScroll(y =>
    scrollViewRef.current?.scrollTo({ y }),
  );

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
    runDiscardJournalDraft(date);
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
      isScrollable={false}
      header={<ScreenHeader title={dayLabel} trailing={deleteButton} />}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={handleViewportLayout}
      >
        <JournalForm
          draft={form.draft}
          scrollHandlers={scrollHandlers}
          onChange={form.updateDraft}
        >
          <Button label={t('common.save')} onPress={handleSave} />
        </JournalForm>
        {form.hasChanges && (
          <Button
            variant="text"
            label={t('journal.discard')}
            onPress={() => setStatus('confirmingDiscard')}
          />
        )}
      </ScrollView>
      <ConfirmDialog
        isDestructive
        isVisible={status === 'confirmingDelete'}
        title={t('journal.deleteTitle')}
        message={t('journal.irreversible')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onDismiss={() => setStatus('editing')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={status === 'confirmingDiscard'}
        title={t('journal.discardTitle')}
        message={t('journal.irreversible')}
        confirmLabel={t('journal.discard')}
        cancelLabel={t('journal.keepEditing')}
        onConfirm={handleDiscard}
        onDismiss={() => setStatus('editing')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
