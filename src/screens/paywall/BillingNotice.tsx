import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BillingResult } from '../../state/entitlementActions';

const APPEARANCES = {
  subscribed: { variant: 'success' },
  offline: { variant: 'warning', icon: 'cloud-offline-outline' },
  unreachable: { variant: 'warning' },
  pending: { variant: 'info', icon: 'hourglass-outline' },
  cancelled: { variant: 'info' },
  refused: { variant: 'error' },
  notSubscribed: { variant: 'info' },
  unsaved: { variant: 'warning' },
} as const;

interface BillingNoticeProps {
  result: BillingResult;
}

export function BillingNotice({ result }: BillingNoticeProps) {
  const { t } = useTranslation();
  const appearance = APPEARANCES[result];
  const title = t(`paywall.notice.${result}.title`);
  // Notice announces its other variants itself.
  useAnnouncement(appearance.variant === 'info' ? title : null);
  return (
    <Notice
      {...appearance}
      title={title}
      message={t(`paywall.notice.${result}.message`)}
    />
  );
}
