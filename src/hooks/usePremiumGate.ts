import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useIsPremium } from './useSubscription';

/**
 * The gate for premium controls. `requirePremium` runs `action` at once for a
 * subscriber. Otherwise it opens the Paywall, and runs `action` on return if
 * the user subscribed there.
 */
export function usePremiumGate() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (isPremium) {
        pendingAction?.();
      }
    }, [isPremium]),
  );

  function requirePremium(action: () => void): void {
    if (isPremium) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('Paywall');
    }
  }

  return { isPremium, requirePremium };
}
