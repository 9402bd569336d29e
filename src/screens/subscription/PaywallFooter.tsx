import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { AppText } from '../../components/text/AppText';
import { BILLING_PERIODS } from '../../domain/entitlement';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useLocale';
import type { Product } from '../../services/BillingService';
import { colors } from '../../theme/colors';
import { BillingResultDialog } from './BillingResultDialog';
import { PaywallLinks } from './PaywallLinks';
import { SubscribeButton } from './SubscribeButton';
import { useBillingRequest } from './useBillingRequest';
import { useIsPaymentPending } from './useIsPaymentPending';

interface PaywallFooterProps {
  /** Undefined until the products have loaded. */
  product: Product | undefined;
  hasLoadFailed: boolean;
  onReload(): void;
}

export function PaywallFooter({
  product,
  hasLoadFailed,
  onReload,
}: PaywallFooterProps) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const {
    activeRequest,
    result,
    dialogResult,
    dismissResult,
    startPurchase,
    startRestore,
  } = useBillingRequest();
  const isPaymentPending = useIsPaymentPending();
  const cancelledMessage =
    result === 'cancelled' ? t('paywall.cancelled') : null;
  useAnnouncement(cancelledMessage);

  return (
    <>
      {cancelledMessage !== null && <Notice message={cancelledMessage} />}
      {isPaymentPending && (
        <Notice
          icon="hourglass-outline"
          message={t('paywall.notice.pending.title')}
        />
      )}
      {hasLoadFailed ? (
        <Button label={t('common.retry')} onPress={onReload} />
      ) : (
        <SubscribeButton
          isDisabled={!product}
          isLoading={activeRequest === 'purchase'}
          onSubscribe={() => product && startPurchase(product.id)}
        />
      )}
      {product && (
        <AppText variant="caption" align="center" color={colors.textSecondary}>
          {t(`paywall.${BILLING_PERIODS[product.id]}.terms`, {
            price: isolateText(product.displayPrice),
          })}
        </AppText>
      )}
      <PaywallLinks
        isRestoring={activeRequest === 'restore'}
        onRestore={startRestore}
      />
      {/* On success the Paywall closes instead. */}
      <BillingResultDialog
        result={result === 'subscribed' ? null : dialogResult}
        onDismiss={dismissResult}
      />
    </>
  );
}
