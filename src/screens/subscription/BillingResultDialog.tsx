import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/overlays/Dialog';
import type { BillingResult } from '../../state/entitlementActions';

interface BillingResultDialogProps {
  /** Null and `cancelled` show no dialog. */
  result: BillingResult | null;
  onDismiss(): void;
}

export function BillingResultDialog({
  result,
  onDismiss,
}: BillingResultDialogProps) {
  const { t } = useTranslation();
  const isVisible = result !== null && result !== 'cancelled';
  return (
    <Dialog
      isVisible={isVisible}
      title={isVisible ? t(`paywall.notice.${result}.title`) : ''}
      message={isVisible ? t(`paywall.notice.${result}.message`) : ''}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    />
  );
}
