import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/showToast';
import { useAppData } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPremium } from '../../hooks/useSubscription';
import { exportBackup } from '../../state/backupActions';

export function useExportBackup() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const hasSubscribed = useAppData(data => data.entitlement.hasSubscribed);
  const { startAction: startExport, isPending: isExporting } = useAsyncAction(
    exportBackup,
    {
      operation: 'backup.export',
      onSuccess(outcome) {
        if (outcome === 'shared') {
          showToast(t('data.backup.done'));
        }
      },
      onError: () => showToast(t('data.backup.failed'), 'error'),
    },
  );

  // A former subscriber can still export.
  return { canExport: isPremium || hasSubscribed, isExporting, startExport };
}
