import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import {
  loadProducts,
  type ProductsResult,
} from '../../state/entitlementActions';

export type ProductsState = ProductsResult | { status: 'loading' };

/** Loads the store's products on mount, and again when an offline phone reconnects. */
export function useProducts() {
  const { network } = useServices();
  const [productsState, setProductsState] = useState<ProductsState>({
    status: 'loading',
  });
  const { status } = productsState;
  const reloadProducts = useCallback(
    () => setProductsState({ status: 'loading' }),
    [],
  );

  const { startAction } = useAsyncAction(loadProducts, {
    operation: 'billing.getProducts',
    onSuccess: setProductsState,
  });
  const startLoading = useEffectEvent(startAction);

  useEffect(() => {
    if (status === 'loading') {
      startLoading();
    }
  }, [status]);

  useEffect(() => {
    if (status !== 'offline') {
      return;
    }
    return network.addChangeListener(isConnected => {
      if (isConnected) {
        reloadProducts();
      }
    });
  }, [network, reloadProducts, status]);

  return { productsState, reloadProducts };
}
