import { type PropsWithChildren, useState } from 'react';
import { useAppData } from '../hooks/useAppData';
import { useIsPremium } from '../hooks/useSubscription';
import { PaywallScreen } from '../screens/subscription';

interface PremiumRouteProps extends PropsWithChildren {
  /** Opens the screen without a subscription. */
  isExempt?: boolean;
}

/**
 * Shows the Paywall in place of a premium screen, so a purchase continues to
 * the screen that the user asked for. A screen that is open stays open when
 * its access ends.
 */
export function PremiumRoute({
  isExempt = false,
  children,
}: PremiumRouteProps) {
  const hasAccess = useIsPremium() || isExempt;
  const [isUnlocked, setIsUnlocked] = useState(hasAccess);
  if (hasAccess && !isUnlocked) {
    setIsUnlocked(true);
  }
  return isUnlocked ? children : <PaywallScreen />;
}

/** A calibration stays applied after a lapse, so resetting it is free. */
export function CalibrationRoute({ children }: PropsWithChildren) {
  const hasCalibration = useAppData(data => data.calibrations.length > 0);
  return <PremiumRoute isExempt={hasCalibration}>{children}</PremiumRoute>;
}
