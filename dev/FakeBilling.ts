import { addMonths } from 'date-fns/addMonths';
import {
  BILLING_PERIOD_MONTHS,
  NO_STORE_ENTITLEMENT,
  type StoreEntitlement,
} from '../src/domain/entitlement';
import type { ProductId } from '../src/domain/schemas/entitlement';
import type {
  BillingService,
  Product,
  PurchaseOutcome,
} from '../src/services/BillingService';
import type { Clock } from '../src/services/deviceServices';
import { ListenerSet } from './fakes/ListenerSet';

/**
 * `cancel`, `pending`, `refuse` and `stall` affect only a purchase. `timeout`
 * leaves every call unanswered, and `fail` rejects every call.
 */
export const BILLING_BEHAVIORS = [
  'succeed',
  'cancel',
  'pending',
  'refuse',
  'stall',
  'timeout',
  'fail',
] as const;

const PRODUCTS: Product[] = [
  {
    id: 'sotto.premium.annual',
    displayPrice: '$29.99',
    price: 29.99,
    currencyCode: 'USD',
  },
  {
    id: 'sotto.premium.monthly',
    displayPrice: '$4.99',
    price: 4.99,
    currencyCode: 'USD',
  },
];

export class FakeBilling implements BillingService {
  behavior: (typeof BILLING_BEHAVIORS)[number] = 'succeed';
  entitlement = NO_STORE_ENTITLEMENT;
  managementOpenCount = 0;
  private readonly transactionListeners = new ListenerSet();

  constructor(private readonly clock: Clock) {}

  async getProducts() {
    await this.simulateRequest();
    return PRODUCTS;
  }

  async purchase(productId: ProductId): Promise<PurchaseOutcome> {
    await this.simulateRequest();
    switch (this.behavior) {
      case 'cancel':
        return 'cancelled';
      case 'pending':
        return 'pending';
      case 'refuse':
        throw new Error(`The store refused productId "${productId}"`);
      case 'stall':
        return new Promise(() => {});
      default:
        this.entitlement = this.createEntitlement(productId);
        return 'purchased';
    }
  }

  restore() {
    return this.getEntitlement();
  }

  async getEntitlement() {
    await this.simulateRequest();
    return this.entitlement;
  }

  addTransactionListener(listener: () => void) {
    return this.transactionListeners.add(listener);
  }

  async openSubscriptionManagement() {
    await this.simulateRequest();
    this.managementOpenCount += 1;
  }

  /** Starts or renews a subscription outside the app, as an approved pending purchase does. */
  grantSubscription(productId: ProductId) {
    this.entitlement = this.createEntitlement(productId);
    this.transactionListeners.emit();
  }

  revokeSubscription() {
    this.entitlement = NO_STORE_ENTITLEMENT;
    this.transactionListeners.emit();
  }

  private createEntitlement(productId: ProductId): StoreEntitlement {
    const expiresAt = addMonths(
      this.clock.getNow(),
      BILLING_PERIOD_MONTHS[productId],
    ).toISOString();
    return { premium: true, expiresAt, isExpiryEstimated: false, productId };
  }

  private async simulateRequest() {
    if (this.behavior === 'fail') {
      throw new Error('The store is unreachable');
    }
    if (this.behavior === 'timeout') {
      await new Promise(() => {});
    }
  }
}
