import { useEffect, useEffectEvent } from 'react';
import { getSubscriptionStatus, hasPremiumAccess } from '../domain/entitlement';
import { useAppData } from './useAppData';
import { useClockValue } from './useClockValue';
import { useRuntime } from './useRuntime';

export function useSubscriptionStatus() {
  const entitlement = useAppData(data => data.entitlement);
  return useClockValue(now => getSubscriptionStatus(entitlement, now));
}

export function useIsPremium(): boolean {
  return useSubscriptionStatus() === 'active';
}

/** Calls `listener` once when premium access begins, even if that unmounts the caller. */
export function usePremiumAccessListener(listener: () => void): void {
  const { store, services } = useRuntime();
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const unsubscribe = store.subscribe(({ entitlement }) => {
      if (hasPremiumAccess(entitlement, services.clock.getNow())) {
        unsubscribe();
        notifyListener();
      }
    });
    return unsubscribe;
  }, [services, store]);
}
