import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { ProgramId } from '../../domain/schemas/program';
import { useAction } from '../../hooks/useAction';
import { restartProgram } from '../../state/programActions';

export function RestartProgramButton({ programId }: { programId: ProgramId }) {
  const { t } = useTranslation();
  const runRestartProgram = useAction(restartProgram);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm() {
    setIsDialogVisible(false);
    runRestartProgram(programId);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('programs.restart.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('programs.restart.title')}
        message={t('programs.restart.message')}
        confirmLabel={t('programs.restart.action')}
        onConfirm={handleConfirm}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
