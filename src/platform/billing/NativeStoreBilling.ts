import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  id: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type StoreSubscription = {
  productId: string;
  purchaseTimeMs: number;
  /** Google Play reports none. The App Store reports a past time during billing grace. */
  expiryTimeMs?: number;
};

/** Implemented by StoreBillingModule.kt (Google Play) and StoreBillingModule.mm (App Store). */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not sell. */
  getProducts(productIds: ReadonlyArray<string>): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Returns paid subscriptions only, never pending or unverified ones. */
  getActiveSubscriptions(): Promise<StoreSubscription[]>;
  /** May show the store's sign-in sheet. Canceling that sheet is not an error. */
  synchronizeAccount(): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export const NativeStoreBilling =
  TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
