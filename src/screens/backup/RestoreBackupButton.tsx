import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { RestoreDialog } from './RestoreDialog';
import { useRestoreBackup } from './useRestoreBackup';

/**
 * Restores before onboarding, without a premium check. A new phone knows of no
 * lapsed subscription, and only a subscriber can have made the file.
 */
export function RestoreBackupButton() {
  const { t } = useTranslation();
  const restoreFlow = useRestoreBackup();
  return (
    <>
      <Button
        variant="text"
        label={t('data.restore.action')}
        onPress={restoreFlow.chooseFile}
      />
      <RestoreDialog flow={restoreFlow} hasExistingData={false} />
    </>
  );
}
