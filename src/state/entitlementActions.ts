import { createProvisionalReply } from '../domain/entitlement';
import type { ProductId } from '../domain/schemas/entitlement';
import type { Product } from '../services/BillingService';
import { attemptWrite } from '../storage/storageErrors';
import { withTimeout } from '../utils/withTimeout';
import { checkEntitlement, type CheckResult } from './checkEntitlement';
import type { StateContext } from './StateContext';

/** Does not apply to the store's purchase and sign-in sheets, which wait for the user. */
export const STORE_TIMEOUT_MS = 10_000;

export type ProductsResult =
  | { status: 'loaded'; products: Product[] }
  | { status: 'offline' | 'unreachable' };

/** `stalled`: the purchase is still open after `STORE_TIMEOUT_MS`. */
export type BillingResult =
  CheckResult | 'pending' | 'cancelled' | 'refused' | 'stalled';

/** Rechecks the subscription. Resolves within `STORE_TIMEOUT_MS` and never rejects. */
export async function refreshEntitlement(context: StateContext): Promise<void> {
  await checkEntitlementWithTimeout(context);
}

export async function loadProducts({
  services: { billing, logger, network },
}: StateContext): Promise<ProductsResult> {
  try {
    if (!(await network.isConnected())) {
      return { status: 'offline' };
    }
    const products = await withTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
    return { status: 'loaded', products };
  } catch (error) {
    logger.logError('billing.getProducts', error);
    return { status: 'unreachable' };
  }
}

/** Starts a purchase, or returns the result of the one that is still open. Never rejects. */
export function purchaseProduct(
  context: StateContext,
  productId: ProductId,
): Promise<BillingResult> {
  const { store, purchaseRequest, services } = context;
  purchaseRequest.openResult ??= requestPurchase(context, productId).then(
    result => {
      purchaseRequest.openResult = null;
      if (result === 'pending') {
        const pendingPurchaseAt = services.clock.getNow().toISOString();
        attemptWrite(services.logger, () =>
          store.commitChanges({ pendingPurchaseAt }),
        );
      }
      return result;
    },
  );
  return purchaseRequest.openResult;
}

/** Once the store has taken the payment, the result is never `refused`. */
async function requestPurchase(
  context: StateContext,
  productId: ProductId,
): Promise<BillingResult> {
  const { billing, clock, logger } = context.services;
  const outcome = await billing.purchase(productId).catch(error => {
    logger.logError('billing.purchase', error);
    return 'refused' as const;
  });
  if (outcome !== 'purchased') {
    return outcome;
  }
  const result = await checkEntitlementWithTimeout(context);
  if (result === 'offline' || result === 'unreachable') {
    return checkEntitlement(context, async () =>
      createProvisionalReply(productId, clock.getNow()),
    );
  }
  // Google Play also reports `purchased` for an owned product that is not paid for yet.
  return result === 'notSubscribed' ? 'pending' : result;
}

/** Never rejects. */
export async function restorePurchases(
  context: StateContext,
): Promise<CheckResult> {
  const { store, services } = context;
  const wasPremium = store.getState().entitlement.premium;
  try {
    const reply = await services.billing.restore();
    // A purchase completed meanwhile, and `reply` may predate it.
    if (!wasPremium && store.getState().entitlement.premium) {
      return 'subscribed';
    }
    // The check starts only now, so that it supersedes any made during sign-in.
    return await checkEntitlement(context, async () => reply);
  } catch (error) {
    services.logger.logError('billing.restore', error);
    return 'unreachable';
  }
}

export async function manageSubscription(context: StateContext): Promise<void> {
  await context.services.billing.openSubscriptionManagement();
  // On iOS this is a sheet inside the app, so no foreground event follows it.
  await refreshEntitlement(context);
}

/** A reply that arrives after the timeout is still cached. */
function checkEntitlementWithTimeout(
  context: StateContext,
): Promise<CheckResult> {
  const check = checkEntitlement(context, () =>
    context.services.billing.getEntitlement(),
  );
  return withTimeout(check, STORE_TIMEOUT_MS).catch(error => {
    context.services.logger.logError('billing.checkEntitlement', error);
    return 'unreachable';
  });
}
