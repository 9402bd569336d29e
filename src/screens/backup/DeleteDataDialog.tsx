import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import { StorageWriteError } from '../../storage/storageErrors';

interface DeleteDataDialogProps extends OverlayControlProps, PropsWithChildren {
  isConfirmDisabled?: boolean;
  deleteData(): Promise<void>;
  onDeleted(): void;
}

export function DeleteDataDialog({
  isVisible,
  isConfirmDisabled,
  deleteData,
  onDeleted,
  onDismiss,
  children,
}: DeleteDataDialogProps) {
  const { t } = useTranslation();
  const { logger } = useServices();

  async function handleConfirm() {
    onDismiss();
    try {
      await deleteData();
      showToast(t('data.delete.done'));
    } catch (error) {
      logger.logError('data.delete', error);
      if (error instanceof StorageWriteError) {
        showToast(t('data.delete.failed'), 'error');
        return;
      }
      // The records are deleted; only the removal of the files failed.
      showToast(t('data.delete.filesRemain'), 'error');
    }
    onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      isConfirmDisabled={isConfirmDisabled}
      title={t('data.delete.title')}
      message={t('data.delete.message')}
      confirmLabel={t('data.delete.confirm')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      {children}
    </ConfirmDialog>
  );
}
