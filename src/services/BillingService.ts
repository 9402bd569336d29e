import type { StoreEntitlement } from '../domain/entitlement';
import type { ProductId } from '../domain/schemas/entitlement';
import type { Unsubscribe } from './deviceServices';

export interface Product {
  id: ProductId;
  /** The billed price, as the store formats it. */
  displayPrice: string;
  /** The billed price in units of `currencyCode`. */
  price: number;
  currencyCode: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The app store's billing. A call rejects when the store refuses it or is unreachable. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Shows the store's purchase sheet. */
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Synchronizes with the store account, which may ask the user to sign in. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports changes made outside `purchase`, such as a renewal or an approved pending purchase. */
  addTransactionListener(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
