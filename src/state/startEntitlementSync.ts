import { createErrorHandler } from '../services/Logger';
import { refreshEntitlement } from './entitlementActions';
import type { StateContext } from './StateContext';

/** Rechecks the subscription now, on foreground, on reconnection and on each store transaction. */
export function startEntitlementSync(context: StateContext): void {
  const { appLifecycle, billing, logger, network } = context.services;
  let wasConnected = false;

  function startRefresh() {
    refreshEntitlement(context).catch(
      createErrorHandler(logger, 'billing.checkEntitlement'),
    );
  }

  appLifecycle.addChangeListener(isInForeground => {
    if (isInForeground) {
      startRefresh();
    }
  });
  // The listener also fires for changes within a connection, such as signal strength.
  network.addChangeListener(isConnected => {
    if (isConnected && !wasConnected) {
      startRefresh();
    }
    wasConnected = isConnected;
  });
  billing.addTransactionListener(startRefresh);
  startRefresh();
}
