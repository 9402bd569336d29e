import type { Entitlement, ProductId } from './schemas/entitlement';

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export const BILLING_PERIODS = {
  'sotto.premium.annual': 'annual',
  'sotto.premium.monthly': 'monthly',
} as const satisfies Record<ProductId, string>;

/** `unconfirmed`: the grace period ended without a reply from the store. */
type SubscriptionStatus = 'free' | 'active' | 'unconfirmed' | 'lapsed';

type StoreReply = Omit<Entitlement, 'lastCheckedAt' | 'hasSubscribed'>;

/** A cached entitlement holds until `expiresAt` plus the grace period. */
export function hasPremiumAccess(
  { premium, expiresAt }: Entitlement,
  now: Date,
): boolean {
  if (!premium) {
    return false;
  }
  return (
    expiresAt === null ||
    now.getTime() <= Date.parse(expiresAt) + GRACE_PERIOD_MS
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
  reply: StoreReply,
  { now, isConnected }: { now: Date; isConnected: boolean },
): Entitlement {
  // An offline reply comes from the store's own cache, which may lack a renewal.
  if (!reply.premium && !isConnected) {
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
): StoreReply {
  return {
    premium: true,
    expiresAt: now.toISOString(),
    isExpiryEstimated: true,
    productId,
  };
}

/** The store grants access past the expiry while it retries a failed payment. */
function isInBillingGrace({ premium, expiresAt }: StoreReply, now: Date) {
  return premium && expiresAt !== null && Date.parse(expiresAt) < now.getTime();
}
