import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { TouchDelay } from '../components/layout/TouchDelay';
import { PremiumRoute } from './PremiumRoute';

/** Starts the touch delay whenever the route comes to the top, by a push or by going back. */
function RouteFrame({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      {useIsFocused() && <TouchDelay />}
    </>
  );
}

export function renderRoute({ children }: PropsWithChildren) {
  return <RouteFrame>{children}</RouteFrame>;
}

export function renderPremiumRoute({ children }: PropsWithChildren) {
  return (
    <RouteFrame>
      <PremiumRoute>{children}</PremiumRoute>
    </RouteFrame>
  );
}
