import { addMonths } from 'date-fns/addMonths';
import {
  BILLING_PERIOD_MONTHS,
  NO_STORE_ENTITLEMENT,
  type StoreEntitlement,
} from '../../domain/entitlement';
import { PRODUCT_IDS } from '../../domain/schemas/entitlement';
import type { StoreSubscription } from './NativeStoreBilling';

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
      const { purchaseTimeMs, expiryTimeMs } = subscription;
      const isExpiryEstimated = expiryTimeMs === undefined;
      const expiry = isExpiryEstimated
        ? getNextPeriodBoundary(
            purchaseTimeMs,
            BILLING_PERIOD_MONTHS[productId],
            now,
          )
        : new Date(expiryTimeMs);
      return {
        premium: true,
        expiresAt: expiry.toISOString(),
        isExpiryEstimated,
        productId,
      };
    }
  }
  return NO_STORE_ENTITLEMENT;
}
