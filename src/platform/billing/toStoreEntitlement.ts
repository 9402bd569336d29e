import { addMonths } from 'date-fns/addMonths';
import { PRODUCT_IDS, type ProductId } from '../../domain/schemas/entitlement';
import type { StoreEntitlement } from '../../services/BillingService';
import type { StoreSubscription } from './NativeStoreBilling';

const PERIOD_MONTHS: Record<ProductId, number> = {
  'sotto.premium.annual': 12,
  'sotto.premium.monthly': 1,
};

const NO_ENTITLEMENT: StoreEntitlement = {
  premium: false,
  expiresAt: null,
  isExpiryEstimated: false,
  productId: null,
};

function getNextPeriodBoundary(
  purchaseTimeMs: number,
  periodMonths: number,
  now: Date,
): Date {
  let monthCount = periodMonths;
  while (addMonths(purchaseTimeMs, monthCount) <= now) {
    monthCount += periodMonths;
  }
  return addMonths(purchaseTimeMs, monthCount);
}

function getExpiry(
  { purchaseTimeMs, expiryTimeMs }: StoreSubscription,
  periodMonths: number,
  now: Date,
): { date: Date; isEstimated: boolean } {
  if (expiryTimeMs === undefined) {
    const date = getNextPeriodBoundary(purchaseTimeMs, periodMonths, now);
    return { date, isEstimated: true };
  }
  // During billing grace the store still grants access after expiryTimeMs.
  if (expiryTimeMs <= now.getTime()) {
    return { date: now, isEstimated: true };
  }
  return { date: new Date(expiryTimeMs), isEstimated: false };
}

/** With several active subscriptions, the first in `PRODUCT_IDS` applies. */
export function toStoreEntitlement(
  activeSubscriptions: readonly StoreSubscription[],
  now: Date,
): StoreEntitlement {
  for (const productId of PRODUCT_IDS) {
    const subscription = activeSubscriptions.find(
      candidate => candidate.productId === productId,
    );
    if (subscription) {
      const expiry = getExpiry(subscription, PERIOD_MONTHS[productId], now);
      return {
        premium: true,
        expiresAt: expiry.date.toISOString(),
        isExpiryEstimated: expiry.isEstimated,
        productId,
      };
    }
  }
  return NO_ENTITLEMENT;
}
