import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/showToast';
import { useAppData } from '../../hooks/useAppData';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsPremium } from '../../hooks/useSubscription';
import { exportBackup } from '../../state/backupActions';

export function useExportBackup() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isPremium = useIsPremium();
  const hasSubscribed = useAppData(data => data.entitlement.hasSubscribed);
  const [isExporting, setIsExporting] = useState(false);

  async function startExport() {
    if (isExporting) {
      return;
    }
    setIsExporting(true);
    try {
      if ((await exportBackup(runtime)) === 'shared') {
        showToast(t('data.backup.done'));
      }
    } catch {
      showToast(t('data.backup.failed'), 'error');
    } finally {
      setIsExporting(false);
    }
  }

  // A former subscriber can still export.
  return { canExport: isPremium || hasSubscribed, isExporting, startExport };
}
