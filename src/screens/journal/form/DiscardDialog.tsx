import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import type { OverlayControlProps } from '../../../components/overlays/Overlay';

interface DiscardDialogProps extends OverlayControlProps {
  onConfirm(): void;
}

export function DiscardDialog(dialogProps: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('journal.discardTitle')}
      message={t('journal.irreversible')}
      confirmLabel={t('journal.discard')}
      cancelLabel={t('journal.keepEditing')}
    />
  );
}
