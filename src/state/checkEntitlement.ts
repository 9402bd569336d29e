import {
  applyStoreReply,
  hasPremiumAccess,
  type StoreEntitlement,
} from '../domain/entitlement';
import type { StateContext } from './StateContext';

/** `unsaved`: the store reported a subscription, but the write to storage failed. */
export type CheckResult =
  'subscribed' | 'notSubscribed' | 'offline' | 'unreachable' | 'unsaved';

/** Caches the reply to `requestEntitlement`, unless a later request was answered first. Never rejects. */
export async function checkEntitlement(
  {
    store,
    entitlementRequests,
    services: { clock, logger, network },
  }: StateContext,
  requestEntitlement: () => Promise<StoreEntitlement>,
): Promise<CheckResult> {
  const requestNumber = ++entitlementRequests.lastStartedNumber;
  let reply: StoreEntitlement | undefined;
  try {
    const wasConnected = await network.isConnected();
    reply = await requestEntitlement();
    const isConnected = wasConnected && (await network.isConnected());
    const now = clock.getNow();
    const cached = store.getState().entitlement;
    const entitlement = applyStoreReply(cached, reply, { now, isConnected });
    const isStale = requestNumber < entitlementRequests.lastSavedNumber;
    if (entitlement !== cached && !isStale) {
      store.commitChanges(
        reply.premium
          ? { entitlement, pendingPurchaseAt: null }
          : { entitlement },
      );
      entitlementRequests.lastSavedNumber = requestNumber;
    }
    if (hasPremiumAccess(store.getState().entitlement, now)) {
      return 'subscribed';
    }
    return isConnected ? 'notSubscribed' : 'offline';
  } catch (error) {
    logger.logError('billing.checkEntitlement', error);
    return reply?.premium ? 'unsaved' : 'unreachable';
  }
}
