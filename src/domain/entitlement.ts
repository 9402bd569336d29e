import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement, ProductId } from './schemas/entitlement';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;
/** No store reports a declined payment, so a pending one is assumed to have failed after this time. */
const MAX_PENDING_DURATION_MS = 3 * millisecondsInDay;

export const BILLING_PERIODS = {
  'sotto.premium.annual': 'annual',
  'sotto.premium.monthly': 'monthly',
} as const satisfies Record<ProductId, string>;

export const BILLING_PERIOD_MONTHS: Record<ProductId, number> = {
  'sotto.premium.annual': 12,
  'sotto.premium.monthly': 1,
};

/** `unconfirmed`: the grace period ended without a reply from the store. */
type SubscriptionStatus = 'free' | 'active' | 'unconfirmed' | 'lapsed';

/** The fields of an `Entitlement` that the app store reports. */
export type StoreEntitlement = Omit<
  Entitlement,
  'lastCheckedAt' | 'hasSubscribed'
>;

export const NO_STORE_ENTITLEMENT: StoreEntitlement = {
  premium: false,
  expiresAt: null,
  isExpiryEstimated: false,
  productId: null,
};

/** An entitlement holds until `expiresAt` plus the grace period. */
function getAccessEndMs({ premium, expiresAt }: StoreEntitlement): number {
  if (!premium) {
    return -Infinity;
  }
  return expiresAt === null
    ? Infinity
    : Date.parse(expiresAt) + GRACE_PERIOD_MS;
}

export function hasPremiumAccess(entitlement: Entitlement, now: Date): boolean {
  return now.getTime() <= getAccessEndMs(entitlement);
}

/** A former subscriber can still back up and restore. */
export function hasBackupAccess(entitlement: Entitlement): boolean {
  return entitlement.premium || entitlement.hasSubscribed;
}

export function isPaymentPending(
  pendingPurchaseAt: string | null,
  now: Date,
): boolean {
  return (
    pendingPurchaseAt !== null &&
    now.getTime() < Date.parse(pendingPurchaseAt) + MAX_PENDING_DURATION_MS
  );
}

export function getSubscriptionStatus(
  entitlement: Entitlement,
  now: Date,
): SubscriptionStatus {
  if (entitlement.premium) {
    return hasPremiumAccess(entitlement, now) ? 'active' : 'unconfirmed';
  }
  return entitlement.hasSubscribed ? 'lapsed' : 'free';
}

/** Returns the entitlement to cache after `reply`, or `cached` itself if `reply` does not count. */
export function applyStoreReply(
  cached: Entitlement,
  reply: StoreEntitlement,
  { now, isConnected }: { now: Date; isConnected: boolean },
): Entitlement {
  // An offline reply comes from the store's own cache, which may lack a renewal.
  if (!isConnected && getAccessEndMs(reply) <= getAccessEndMs(cached)) {
    return cached;
  }
  const entitlement = {
    ...reply,
    lastCheckedAt: now.toISOString(),
    hasSubscribed: cached.hasSubscribed || reply.premium,
  };
  return isConnected && isInBillingGrace(reply, now)
    ? { ...entitlement, expiresAt: now.toISOString(), isExpiryEstimated: true }
    : entitlement;
}

/** Covers a completed purchase for one grace period, until the store reports its expiry. */
export function createProvisionalReply(
  productId: ProductId,
  now: Date,
): StoreEntitlement {
  return {
    premium: true,
    expiresAt: now.toISOString(),
    isExpiryEstimated: true,
    productId,
  };
}

/** The store grants access past the expiry while it retries a failed payment. */
function isInBillingGrace(
  { premium, expiresAt }: StoreEntitlement,
  now: Date,
): boolean {
  return premium && expiresAt !== null && Date.parse(expiresAt) < now.getTime();
}
