import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { showToast } from '../../hooks/showToast';
import { useAppData } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubscriptionStatus } from '../../hooks/useSubscription';
import type { StackScreenProps } from '../../navigation/routes';
import { manageSubscription } from '../../state/entitlementActions';
import { BillingResultDialog } from './BillingResultDialog';
import { PremiumFeatureList } from './PremiumFeatureList';
import { SubscriptionDetails } from './SubscriptionDetails';
import { useBillingRequest } from './useBillingRequest';
import { useIsPaymentPending } from './useIsPaymentPending';

export function SubscriptionScreen({
  navigation,
}: StackScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const entitlement = useAppData(data => data.entitlement);
  const status = useSubscriptionStatus();
  const { activeRequest, dialogResult, dismissResult, startRestore } =
    useBillingRequest();
  const isPaymentPending = useIsPaymentPending();
  const canSubscribe = status === 'free' || status === 'lapsed';

  const { startAction: runManageSubscription } = useAsyncAction(
    manageSubscription,
    {
      operation: 'billing.manageSubscription',
      onError: () => showToast(t('paywall.notice.unreachable.title'), 'error'),
    },
  );

  return (
    <HeroScreen
      subject="chimes"
      header={<ScreenHeader />}
      footer={
        <>
          {canSubscribe && (
            <Button
              label={t('common.seePremium')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          {status !== 'free' && (
            <Button
              variant="secondary"
              label={t('settings.subscription.manage')}
              onPress={runManageSubscription}
            />
          )}
          <Button
            variant="text"
            label={t('paywall.restore')}
            isLoading={activeRequest !== null}
            onPress={startRestore}
          />
        </>
      }
    >
      <PageTitle
        title={t(`settings.subscription.status.${status}.title`)}
        subtitle={t(`settings.subscription.status.${status}.message`)}
      />
      {status === 'active' && <SubscriptionDetails entitlement={entitlement} />}
      {isPaymentPending && (
        <Notice
          icon="hourglass-outline"
          title={t('paywall.notice.pending.title')}
          message={t('paywall.notice.pending.message')}
        />
      )}
      <PremiumFeatureList />
      <BillingResultDialog result={dialogResult} onDismiss={dismissResult} />
    </HeroScreen>
  );
}
