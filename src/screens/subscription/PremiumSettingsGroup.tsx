import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/feedback/Spinner';
import { DisclosureIcon } from '../../components/icons/DisclosureIcon';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { BILLING_PERIODS } from '../../domain/entitlement';
import { useAppData } from '../../hooks/useAppData';
import { useSubscriptionStatus } from '../../hooks/useSubscription';
import { colors } from '../../theme/colors';
import { BillingResultDialog } from './BillingResultDialog';
import { useBillingRequest } from './useBillingRequest';
import { useIsPaymentPending } from './useIsPaymentPending';

export function PremiumSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSubscriptionStatus();
  const isPaymentPending = useIsPaymentPending();
  const productId = useAppData(data => data.entitlement.productId);
  const { activeRequest, dialogResult, dismissResult, startRestore } =
    useBillingRequest();
  const productName = productId
    ? t(`paywall.${BILLING_PERIODS[productId]}.name`)
    : t('common.premium');
  const statusLabels = {
    active: productName,
    unconfirmed: t('settings.subscription.status.unconfirmed.title'),
    lapsed: t('settings.subscription.free'),
    free: t('settings.subscription.free'),
  };

  return (
    <>
      <SettingsGroup title={t('common.premium')}>
        <SettingsRow
          icon="sparkles-outline"
          label={t('settings.subscription.title')}
          value={
            isPaymentPending
              ? t('paywall.notice.pending.title')
              : statusLabels[status]
          }
          onPress={() => navigation.navigate('Subscription')}
        />
        <SettingsRow
          icon="bag-check-outline"
          label={t('paywall.restore')}
          trailing={
            activeRequest ? (
              <Spinner color={colors.accent} />
            ) : (
              <DisclosureIcon />
            )
          }
          onPress={() => activeRequest === null && startRestore()}
        />
      </SettingsGroup>
      <BillingResultDialog result={dialogResult} onDismiss={dismissResult} />
    </>
  );
}
