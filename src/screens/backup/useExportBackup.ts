import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BACKUP_SIZE_MB } from '../../domain/backup/backup';
import { showToast } from '../../hooks/showToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { exportBackup, type ExportOutcome } from '../../state/backupActions';

/** `errorMessage` describes a failed export, until another export ends. */
export function useExportBackup() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<ExportOutcome | 'failed'>();
  const { startAction: startExport, isPending: isExporting } = useAsyncAction(
    exportBackup,
    {
      operation: 'backup.export',
      onSuccess(newOutcome) {
        setOutcome(newOutcome);
        if (newOutcome === 'saved') {
          showToast(t('data.backup.done'));
        }
      },
      onError: () => setOutcome('failed'),
    },
  );
  const errorMessage =
    outcome === 'failed' || outcome === 'tooLarge'
      ? t(`data.backup.${outcome}`, { maxSizeMb: MAX_BACKUP_SIZE_MB })
      : null;

  return { errorMessage, isExporting, startExport };
}
