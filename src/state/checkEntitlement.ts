import {
  applyStoreReply,
  hasPremiumAccess,
  type StoreEntitlement,
} from '../domain/entitlement';
import type { Entitlement } from '../domain/schemas/entitlement';
import type { AppStore } from './AppStore';
import type { StateContext } from './StateContext';

/** `unsaved`: the store reported a subscription, but the write to storage failed. */
export type CheckResult =
  'subscribed' | 'notSubscribed' | 'offline' | 'unreachable' | 'unsaved';

// Requests are numbered when they start, because replies can arrive in any order.
let requestCount = 0;
const savedRequestNumbers = new WeakMap<AppStore, number>();

/** Caches the reply to `requestEntitlement`, unless a later request was answered first. Never rejects. */
export async function checkEntitlement(
  { store, services: { clock, network } }: StateContext,
  requestEntitlement: () => Promise<StoreEntitlement>,
): Promise<CheckResult> {
  const requestNumber = ++requestCount;
  let reply: StoreEntitlement | undefined;
  try {
    const wasConnected = await network.isConnected();
    reply = await requestEntitlement();
    const isConnected = wasConnected && (await network.isConnected());
    const now = clock.getNow();
    const cached = store.getState().entitlement;
    const entitlement = applyStoreReply(cached, reply, { now, isConnected });
    if (entitlement !== cached) {
      saveUnlessStale(store, entitlement, requestNumber);
    }
    if (hasPremiumAccess(store.getState().entitlement, now)) {
      return 'subscribed';
    }
    return isConnected ? 'notSubscribed' : 'offline';
  } catch {
    return reply?.premium ? 'unsaved' : 'unreachable';
  }
}

function saveUnlessStale(
  store: AppStore,
  entitlement: Entitlement,
  requestNumber: number,
): void {
  if (requestNumber > (savedRequestNumbers.get(store) ?? 0)) {
    store.commitChanges({ entitlement });
    savedRequestNumbers.set(store, requestNumber);
  }
}
