import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { BillingResult } from '../../state/entitlementActions';

interface BillingResultDialogProps {
  /** Null closes the dialog. */
  result: BillingResult | null;
  onDismiss(): void;
}

export function BillingResultDialog({
  result,
  onDismiss,
}: BillingResultDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={result !== null}
      title={result ? t(`paywall.notice.${result}.title`) : ''}
      message={result ? t(`paywall.notice.${result}.message`) : ''}
      onDismiss={onDismiss}
    >
      <Button label={t('common.done')} onPress={onDismiss} />
    </Dialog>
  );
}
