import { isPaymentPending } from '../../domain/entitlement';
import { useAppData } from '../../hooks/useAppData';
import { useClockValue } from '../../hooks/useClockValue';

export function useIsPaymentPending(): boolean {
  const pendingPurchaseAt = useAppData(data => data.pendingPurchaseAt);
  return useClockValue(now => isPaymentPending(pendingPurchaseAt, now));
}
