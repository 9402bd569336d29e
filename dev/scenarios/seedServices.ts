import type { AppData } from '../../src/domain/schemas/appData';
import { overwriteStoredData } from '../../src/state/openAppStore';
import type { FakeServices } from '../fakes/createFakeServices';

/** Stores `data`, and gives the fake store account the same subscription. */
export function seedServices(
  services: Pick<FakeServices, 'billing' | 'keyValueStores' | 'logger'>,
  data: AppData,
): void {
  const { premium, expiresAt, isExpiryEstimated, productId } = data.entitlement;
  services.billing.entitlement = {
    premium,
    expiresAt,
    isExpiryEstimated,
    productId,
  };
  overwriteStoredData(services, data);
}
