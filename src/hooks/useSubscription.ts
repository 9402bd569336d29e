import { getSubscriptionStatus } from '../domain/entitlement';
import { useAppData } from './useAppData';
import { useClockValue } from './useClockValue';

export function useSubscriptionStatus() {
  const entitlement = useAppData(data => data.entitlement);
  return useClockValue(now => getSubscriptionStatus(entitlement, now));
}

export function useIsPremium(): boolean {
  return useSubscriptionStatus() === 'active';
}
