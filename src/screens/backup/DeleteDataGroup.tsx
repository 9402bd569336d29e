import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { hasBackupAccess } from '../../domain/entitlement';
import { usePlayback } from '../../hooks/playback/usePlayback';
import { useBoundAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { deleteAllData } from '../../state/dataActions';
import { DeleteDataDialog } from './DeleteDataDialog';
import { useExportBackup } from './useExportBackup';
import { useResetNavigation } from './useResetNavigation';

export function DeleteDataGroup() {
  const { t } = useTranslation();
  const playback = usePlayback();
  const runDeleteAllData = useBoundAction(deleteAllData);
  // Still true when only the offline grace period has ended, and billing continues.
  const isSubscribed = useAppData(data => data.entitlement.premium);
  const resetNavigation = useResetNavigation();
  const canExport = useAppData(data => hasBackupAccess(data.entitlement));
  const { errorMessage, isExporting, startExport } = useExportBackup();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteData() {
    playback.stop();
    return runDeleteAllData();
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon="trash-outline"
          label={t('data.delete.action')}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsGroup>
      <DeleteDataDialog
        isVisible={isConfirming}
        // The deletion would also remove the file that is being saved.
        isConfirmDisabled={isExporting}
        deleteData={deleteData}
        onDeleted={resetNavigation}
        onDismiss={() => setIsConfirming(false)}
      >
        {isSubscribed && <Notice message={t('data.delete.billing')} />}
        {errorMessage !== null && (
          <Notice variant="error" message={errorMessage} />
        )}
        {canExport && (
          <Button
            variant="text"
            icon="download-outline"
            label={t('data.delete.backUpFirst')}
            isLoading={isExporting}
            onPress={startExport}
          />
        )}
      </DeleteDataDialog>
    </>
  );
}
