import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { InfoRow } from '../../components/rows/SettingsRow';
import { BILLING_PERIODS } from '../../domain/entitlement';
import type { Entitlement } from '../../domain/schemas/entitlement';
import { useFormatters } from '../../hooks/useLocale';
import { toLocalDate } from '../../utils/localDate';

interface SubscriptionDetailsProps {
  entitlement: Entitlement;
}

export function SubscriptionDetails({ entitlement }: SubscriptionDetailsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { productId, expiresAt, isExpiryEstimated } = entitlement;
  if (productId === null) {
    return null;
  }
  return (
    <SettingsGroup>
      <InfoRow
        icon="repeat-outline"
        label={t('paywall.billingPeriod')}
        value={t(`paywall.${BILLING_PERIODS[productId]}.name`)}
      />
      {expiresAt !== null && !isExpiryEstimated && (
        <InfoRow
          icon="calendar-outline"
          label={t('settings.subscription.paidThrough')}
          value={formatDate(toLocalDate(new Date(expiresAt)), 'medium')}
        />
      )}
    </SettingsGroup>
  );
}
