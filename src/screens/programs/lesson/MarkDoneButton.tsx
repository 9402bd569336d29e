import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/overlays/Dialog';
import { DialogButtons } from '../../../components/overlays/DialogButtons';
import {
  canCountForYesterday,
  getProgramProgress,
} from '../../../domain/programs/program';
import type { ProgramId } from '../../../domain/schemas/program';
import { useAppData } from '../../../hooks/useAppData';
import { useClockValue, useToday } from '../../../hooks/useClockValue';
import { addLocalDays, type LocalDate } from '../../../utils/localDate';

interface MarkDoneButtonProps {
  programId: ProgramId;
  onMarkDone(date: LocalDate): void;
}

/** Asks for the date when the day can still count for yesterday. Dismissing the question marks nothing. */
export function MarkDoneButton({ programId, onMarkDone }: MarkDoneButtonProps) {
  const { t } = useTranslation();
  const today = useToday();
  const programs = useAppData(data => data.programs);
  const shouldAskForDate = useClockValue(now =>
    canCountForYesterday(getProgramProgress(programs, programId, today), now),
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function markDone(date: LocalDate) {
    setIsDialogVisible(false);
    onMarkDone(date);
  }

  return (
    <>
      <Button
        icon="checkmark"
        label={t('programs.markDone')}
        onPress={() =>
          shouldAskForDate ? setIsDialogVisible(true) : markDone(today)
        }
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('programs.lateNight.title')}
        message={t('programs.lateNight.message')}
        footer={
          <DialogButtons
            confirmLabel={t('programs.lateNight.yesterday')}
            cancelLabel={t('programs.lateNight.today')}
            onConfirm={() => markDone(addLocalDays(today, -1))}
            onDismiss={() => markDone(today)}
          />
        }
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
