import { useState } from 'react';
import type { ProductId } from '../../domain/schemas/entitlement';
import { useRuntime } from '../../hooks/useRuntime';
import {
  type BillingResult,
  purchaseProduct,
  restorePurchases,
} from '../../state/entitlementActions';

type BillingRequestType = 'purchase' | 'restore';

/** Runs one purchase or restore at a time. `result` is null until the latest one has finished. */
export function useBillingRequest() {
  const runtime = useRuntime();
  const [activeRequest, setActiveRequest] = useState<BillingRequestType | null>(
    null,
  );
  const [result, setResult] = useState<BillingResult | null>(null);
  const [isResultDismissed, setIsResultDismissed] = useState(false);

  async function runRequest(
    type: BillingRequestType,
    sendRequest: () => Promise<BillingResult>,
  ) {
    if (activeRequest !== null) {
      return;
    }
    setActiveRequest(type);
    setResult(null);
    setIsResultDismissed(false);
    setResult(await sendRequest());
    setActiveRequest(null);
  }

  return {
    activeRequest,
    result,
    /** `result` until `dismissResult` is called. */
    dialogResult: isResultDismissed ? null : result,
    dismissResult: () => setIsResultDismissed(true),
    startPurchase: (productId: ProductId) =>
      runRequest('purchase', () => purchaseProduct(runtime, productId)),
    startRestore: () => runRequest('restore', () => restorePurchases(runtime)),
  };
}
