import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BILLING_PERIODS } from '../../domain/entitlement';
import { useFormatters } from '../../hooks/useFormatters';
import type { Product } from '../../services/BillingService';
import { colors } from '../../theme/colors';
import { BillingNotice } from './BillingNotice';
import { PaywallLinks } from './PaywallLinks';
import { useBillingRequest } from './useBillingRequest';

interface PaywallFooterProps {
  /** Undefined until the products have loaded. */
  product: Product | undefined;
  loadFailure: 'offline' | 'unreachable' | null;
  onReload(): void;
}

/** The Paywall's actions. Their results appear next to them, so they are seen without scrolling. */
export function PaywallFooter({
  product,
  loadFailure,
  onReload,
}: PaywallFooterProps) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { activeRequest, result, clearResult, startPurchase, startRestore } =
    useBillingRequest();
  const shownResult = result ?? loadFailure;

  function handleReload() {
    clearResult();
    onReload();
  }

  return (
    <>
      {shownResult && shownResult !== 'subscribed' && (
        <BillingNotice result={shownResult} />
      )}
      {loadFailure ? (
        <Button label={t('common.retry')} onPress={handleReload} />
      ) : (
        <Button
          label={t('paywall.subscribe')}
          isDisabled={!product || activeRequest === 'restore'}
          isLoading={activeRequest === 'purchase'}
          onPress={() => product && startPurchase(product.id)}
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
    </>
  );
}
