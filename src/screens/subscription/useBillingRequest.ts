import { useEffect, useState, useSyncExternalStore } from 'react';
import type { ProductId } from '../../domain/schemas/entitlement';
import { useBoundAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { createErrorHandler } from '../../services/Logger';
import {
  type BillingResult,
  purchaseProduct,
  restorePurchases,
  STORE_TIMEOUT_MS,
} from '../../state/entitlementActions';

const TIMEOUT_RESULTS = {
  purchase: 'stalled',
  restore: 'unreachable',
} as const;

interface BillingRequest {
  type: keyof typeof TIMEOUT_RESULTS;
  reply: Promise<BillingResult>;
}

/**
 * Follows the latest purchase or restore. `result` is null until the store
 * replies or times out, and a late reply replaces the timeout.
 */
export function useBillingRequest() {
  const { appLifecycle, logger } = useServices();
  const runPurchaseProduct = useBoundAction(purchaseProduct);
  const runRestorePurchases = useBoundAction(restorePurchases);
  const [request, setRequest] = useState<BillingRequest | null>(null);
  const [result, setResult] = useState<BillingResult | null>(null);
  const [dismissedResult, setDismissedResult] = useState(result);
  const isAppActive = useSyncExternalStore(
    listener => appLifecycle.addActiveListener(listener),
    () => appLifecycle.isActive(),
  );

  useEffect(() => {
    let isLatest = true;
    request?.reply.then(
      reply => isLatest && setResult(reply),
      createErrorHandler(logger, 'billing.request'),
    );
    return () => {
      isLatest = false;
    };
  }, [logger, request]);

  // The store's purchase and sign-in sheets make the app inactive, and wait for the user.
  useEffect(() => {
    if (request === null || result !== null || !isAppActive) {
      return;
    }
    const timeout = setTimeout(
      () => setResult(TIMEOUT_RESULTS[request.type]),
      STORE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [isAppActive, request, result]);

  function startRequest(newRequest: BillingRequest) {
    setRequest(newRequest);
    setResult(null);
    setDismissedResult(null);
  }

  return {
    activeRequest: result === null ? (request?.type ?? null) : null,
    result,
    /** `result` until `dismissResult` is called. */
    dialogResult: result === dismissedResult ? null : result,
    dismissResult: () => setDismissedResult(result),
    startPurchase: (productId: ProductId) =>
      startRequest({
        type: 'purchase',
        reply: runPurchaseProduct(productId),
      }),
    startRestore: () =>
      startRequest({ type: 'restore', reply: runRestorePurchases() }),
  };
}
