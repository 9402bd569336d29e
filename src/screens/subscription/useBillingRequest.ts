import { useState } from 'react';
import type { ProductId } from '../../domain/schemas/entitlement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  type BillingResult,
  purchaseProduct,
  restorePurchases,
} from '../../state/entitlementActions';
import type { StateContext } from '../../state/StateContext';

type BillingRequestType = 'purchase' | 'restore';

/** Runs one purchase or restore at a time. `result` is null until the latest one has finished. */
export function useBillingRequest() {
  const [requestType, setRequestType] = useState<BillingRequestType | null>(
    null,
  );
  const [result, setResult] = useState<BillingResult | null>(null);
  const [isResultDismissed, setIsResultDismissed] = useState(false);

  const { startAction: startRequest, isPending } = useAsyncAction(
    (
      runtime,
      type: BillingRequestType,
      sendRequest: (context: StateContext) => Promise<BillingResult>,
    ) => {
      setRequestType(type);
      setResult(null);
      setIsResultDismissed(false);
      return sendRequest(runtime);
    },
    { operation: 'billing.request', onSuccess: setResult },
  );

  return {
    activeRequest: isPending ? requestType : null,
    result,
    /** `result` until `dismissResult` is called. */
    dialogResult: isResultDismissed ? null : result,
    dismissResult: () => setIsResultDismissed(true),
    startPurchase: (productId: ProductId) =>
      startRequest('purchase', context => purchaseProduct(context, productId)),
    startRestore: () => startRequest('restore', restorePurchases),
  };
}
