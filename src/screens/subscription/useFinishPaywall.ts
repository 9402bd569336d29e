import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../hooks/showToast';
import {
  useIsPremium,
  usePremiumAccessListener,
} from '../../hooks/useSubscription';

/**
 * Confirms and closes the Paywall when premium access begins, whether through a
 * purchase, a restore or a late approval. In place of a premium screen it does
 * not navigate, because that screen replaces it.
 */
export function useFinishPaywall(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaywallRoute = useRoute().name === 'Paywall';
  const isPremium = useIsPremium();

  usePremiumAccessListener(() =>
    showToast(t('paywall.notice.subscribed.title')),
  );

  useFocusEffect(
    useCallback(() => {
      if (isPremium && isPaywallRoute) {
        navigation.goBack();
      }
    }, [isPaywallRoute, isPremium, navigation]),
  );
}
