import { PRODUCT_IDS } from '../../domain/schemas/entitlement';
import type { BillingService } from '../../services/BillingService';
import type { Clock } from '../../services/deviceServices';
import type { Spec as StoreBilling } from './NativeStoreBilling';
import { toStoreEntitlement } from './toStoreEntitlement';

export function createBillingService(
  storeBilling: StoreBilling,
  clock: Clock,
): BillingService {
  async function getEntitlement() {
    const subscriptions = await storeBilling.getActiveSubscriptions();
    return toStoreEntitlement(subscriptions, clock.getNow());
  }

  return {
    async getProducts() {
      const storeProducts = await storeBilling.getProducts(PRODUCT_IDS);
      if (storeProducts.length === 0) {
        throw new Error(`The store sells none of ${PRODUCT_IDS.join(', ')}`);
      }
      return PRODUCT_IDS.flatMap(id =>
        storeProducts
          .filter(product => product.id === id)
          .map(product => ({ ...product, id })),
      );
    },
    purchase: productId => storeBilling.purchase(productId),
    async restore() {
      await storeBilling.synchronizeAccount();
      return getEntitlement();
    },
    getEntitlement,
    addTransactionListener(listener) {
      const subscription = storeBilling.onTransactionUpdate(listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => storeBilling.openSubscriptionManagement(),
  };
}
