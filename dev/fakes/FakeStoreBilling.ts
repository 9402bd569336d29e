import type { EventSubscription } from 'react-native';
import type {
  Spec,
  StoreSubscription,
} from '../../src/platform/billing/NativeStoreBilling';
import type { PurchaseOutcome } from '../../src/services/BillingService';
import type { Clock } from '../../src/services/deviceServices';

/** The native billing module. Like the real ones, it sets no timeout on the store's sheets. */
export class FakeStoreBilling implements Spec {
  purchaseCount = 0;
  private readonly subscriptions: StoreSubscription[] = [];
  private resolvePurchase?: (outcome: PurchaseOutcome) => void;
  private resolveSynchronization?: () => void;

  constructor(private readonly clock: Clock) {}

  async getProducts(productIds: readonly string[]) {
    return productIds.map(id => ({
      id,
      displayPrice: '$1.00',
      price: 1,
      currencyCode: 'USD',
    }));
  }

  async purchase(productId: string) {
    this.purchaseCount += 1;
    const outcome = await new Promise<PurchaseOutcome>(resolve => {
      this.resolvePurchase = resolve;
    });
    if (outcome === 'purchased') {
      this.addSubscription(productId);
    }
    return outcome;
  }

  async getActiveSubscriptions() {
    return this.subscriptions;
  }

  synchronizeAccount() {
    return new Promise<void>(resolve => {
      this.resolveSynchronization = resolve;
    });
  }

  async openSubscriptionManagement() {}

  onTransactionUpdate() {
    return { remove() {} } as EventSubscription;
  }

  addSubscription(productId: string) {
    this.subscriptions.push({
      productId,
      purchaseTimeMs: this.clock.getNow().getTime(),
    });
  }

  finishPurchase(outcome: PurchaseOutcome) {
    this.resolvePurchase?.(outcome);
  }

  finishSynchronization() {
    this.resolveSynchronization?.();
  }
}
