import { type PropsWithChildren, useState } from 'react';
import { useIsPremium } from '../hooks/useSubscription';
import { PaywallScreen } from '../screens/subscription';

/**
 * Shows the Paywall in place of a premium screen, so a purchase continues to
 * the screen that the user asked for. A screen that is open stays open when
 * the subscription lapses.
 */
export function PremiumRoute({ children }: PropsWithChildren) {
  const isPremium = useIsPremium();
  const [isUnlocked, setIsUnlocked] = useState(isPremium);
  if (isPremium && !isUnlocked) {
    setIsUnlocked(true);
  }
  return isUnlocked ? children : <PaywallScreen />;
}
