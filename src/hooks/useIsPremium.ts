import { useSubscriptionStatus } from './useSubscriptionStatus';

export function useIsPremium(): boolean {
  return useSubscriptionStatus() === 'active';
}
