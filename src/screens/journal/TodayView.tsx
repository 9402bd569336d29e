import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useLocale';
import { DiscardDialog } from './form/DiscardDialog';
import { JournalForm } from './form/JournalForm';
import type { JournalFormState } from './form/useJournalForm';

interface TodayViewProps {
  header: ReactNode;
  form: JournalFormState;
}

export function TodayView({ header, form }: TodayViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { date } = form.draft;
  const isUpToDate = form.hasEntry && !form.hasChanges;
  const saveLabel =
    date === today
      ? t('journal.saveToday')
      : t('journal.saveForDate', { date: formatDate(date, 'short') });

  function handleDiscard() {
    form.discardDraft();
    setIsConfirmingDiscard(false);
  }

  return (
    <Screen
      footer={
        <Button
          label={isUpToDate ? t('journal.upToDate') : saveLabel}
          icon={isUpToDate ? 'checkmark' : undefined}
          isDisabled={isUpToDate}
          onPress={form.saveEntry}
        />
      }
    >
      {header}
      <JournalForm form={form} />
      {form.hasChanges && (
        <Button
          variant="text"
          label={t('journal.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      )}
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={handleDiscard}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
