import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useIsPaymentPending } from './useIsPaymentPending';

interface SubscribeButtonProps {
  isDisabled: boolean;
  isLoading: boolean;
  onSubscribe(): void;
}

/** Asks first while a payment is pending. It cannot refuse, because no store reports a declined payment. */
export function SubscribeButton({
  onSubscribe,
  ...buttonProps
}: SubscribeButtonProps) {
  const { t } = useTranslation();
  const isPaymentPending = useIsPaymentPending();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onSubscribe();
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant={isPaymentPending ? 'secondary' : 'primary'}
        label={t('paywall.subscribe')}
        onPress={isPaymentPending ? () => setIsConfirming(true) : onSubscribe}
      />
      <ConfirmDialog
        isCancelPreferred
        isVisible={isConfirming && isPaymentPending}
        title={t('paywall.secondPurchase.title')}
        message={t('paywall.secondPurchase.message')}
        confirmLabel={t('common.continue')}
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
