import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import {
  loadProducts,
  type ProductsResult,
} from '../../state/entitlementActions';

export type ProductsState = ProductsResult | { status: 'loading' };

/** Loads the store's products on mount, and again when an offline phone reconnects. */
export function useProducts() {
  const runtime = useRuntime();
  const [productsState, setProductsState] = useState<ProductsState>({
    status: 'loading',
  });
  const { status } = productsState;
  const reloadProducts = useCallback(
    () => setProductsState({ status: 'loading' }),
    [],
  );

  useEffect(() => {
    if (status === 'loading') {
      loadProducts(runtime).then(setProductsState);
    }
  }, [runtime, status]);

  useEffect(() => {
    if (status !== 'offline') {
      return;
    }
    return runtime.services.network.addChangeListener(isConnected => {
      if (isConnected) {
        reloadProducts();
      }
    });
  }, [reloadProducts, runtime, status]);

  return { productsState, reloadProducts };
}
