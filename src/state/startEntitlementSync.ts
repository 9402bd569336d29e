import { refreshEntitlement } from './entitlementActions';
import type { StateContext } from './StateContext';

/** Rechecks the subscription now, on foreground, on reconnection and on each store transaction. */
export function startEntitlementSync(context: StateContext): void {
  const { appLifecycle, billing, network } = context.services;
  let wasConnected = false;

  appLifecycle.addChangeListener(isInForeground => {
    if (isInForeground) {
      refreshEntitlement(context);
    }
  });
  // The listener also fires for changes within a connection, such as signal strength.
  network.addChangeListener(isConnected => {
    if (isConnected && !wasConnected) {
      refreshEntitlement(context);
    }
    wasConnected = isConnected;
  });
  billing.addTransactionListener(() => refreshEntitlement(context));
  refreshEntitlement(context);
}
