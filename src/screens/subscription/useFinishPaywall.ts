import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { hasPremiumAccess } from '../../domain/entitlement';
import { showToast } from '../../hooks/showToast';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsPremium } from '../../hooks/useSubscription';

/**
 * Confirms and closes the Paywall when premium access begins, whether through a
 * purchase, a restore or a late approval. In place of a premium screen it does
 * not navigate, because that screen replaces it.
 */
export function useFinishPaywall(): void {
  const { store, services, i18n } = useRuntime();
  const navigation = useNavigation();
  const isPaywallRoute = useRoute().name === 'Paywall';
  const isPremium = useIsPremium();

  // A store listener, because a replaced Paywall never renders with `isPremium` set.
  useEffect(() => {
    const unsubscribe = store.subscribe(({ entitlement }) => {
      if (hasPremiumAccess(entitlement, services.clock.getNow())) {
        unsubscribe();
        showToast(i18n.t('paywall.notice.subscribed.title'));
      }
    });
    return unsubscribe;
  }, [i18n, services, store]);

  useFocusEffect(
    useCallback(() => {
      if (isPremium && isPaywallRoute) {
        navigation.goBack();
      }
    }, [isPaywallRoute, isPremium, navigation]),
  );
}
