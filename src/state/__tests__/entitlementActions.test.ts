import { createTestContext } from '../../../dev/testing/createTestContext';
import {
  allowLoggedErrors,
  expectLoggedErrors,
} from '../../../dev/testing/loggedErrors';
import { setDiskFull } from '../../../dev/testing/storageServices';
import {
  NO_STORE_ENTITLEMENT,
  type StoreEntitlement,
} from '../../domain/entitlement';
import {
  loadProducts,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from '../entitlementActions';

const MONTHLY_ID = 'sotto.premium.monthly';
const PREMIUM_REPLY: StoreEntitlement = {
  premium: true,
  expiresAt: '2027-02-08T20:00:00.000Z',
  isExpiryEstimated: false,
  productId: MONTHLY_ID,
};

let context: ReturnType<typeof createTestContext>;
let billing: typeof context.services.billing;

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

function getEntitlement() {
  return context.store.getState().entitlement;
}

beforeEach(() => {
  jest.useFakeTimers();
  context = createTestContext({ scenario: 'free' });
  billing = context.services.billing;
});

afterEach(() => jest.useRealTimers());

describe('refreshEntitlement', () => {
  it.each(['fail', 'timeout'] as const)(
    'resolves within 10 s on behavior %s',
    async behavior => {
      expectLoggedErrors('billing.checkEntitlement');
      billing.behavior = behavior;
      const refresh = refreshEntitlement(context);
      await jest.advanceTimersByTimeAsync(10_000);

      await expect(refresh).resolves.toBeUndefined();
    },
  );

  it('resolves when storage is full', async () => {
    expectLoggedErrors('billing.checkEntitlement');
    setDiskFull(context.services, true);

    await expect(refreshEntitlement(context)).resolves.toBeUndefined();
  });

  it('caches a reply that arrives after the timeout', async () => {
    expectLoggedErrors('billing.checkEntitlement');
    billing.getEntitlement = () => resolveAfter(15_000, PREMIUM_REPLY);
    const refresh = refreshEntitlement(context);
    await jest.advanceTimersByTimeAsync(15_000);
    await refresh;

    expect(getEntitlement().premium).toBe(true);
  });

  it('drops a reply that a later purchase superseded', async () => {
    jest
      .spyOn(billing, 'getEntitlement')
      .mockReturnValueOnce(resolveAfter(5000, NO_STORE_ENTITLEMENT));
    const refresh = refreshEntitlement(context);
    await purchaseProduct(context, MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(5000);
    await refresh;

    expect(getEntitlement().premium).toBe(true);
  });

  it('ignores a negative reply when the connection dropped during the request', async () => {
    await purchaseProduct(context, MONTHLY_ID);
    billing.getEntitlement = async () => {
      context.services.network.setIsConnected(false);
      return NO_STORE_ENTITLEMENT;
    };
    await refreshEntitlement(context);

    expect(getEntitlement().premium).toBe(true);
  });
});

describe('loadProducts', () => {
  it('reports a failing store as unreachable', async () => {
    expectLoggedErrors('billing.getProducts');
    billing.behavior = 'fail';

    expect(await loadProducts(context)).toEqual({ status: 'unreachable' });
  });
});

describe('purchaseProduct', () => {
  it('caches the purchased subscription', async () => {
    await purchaseProduct(context, MONTHLY_ID);

    expect(getEntitlement()).toEqual({
      ...PREMIUM_REPLY,
      lastCheckedAt: '2027-01-08T20:00:00.000Z',
      hasSubscribed: true,
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['refuse', 'refused'],
    ['fail', 'refused'],
  ] as const)('grants nothing on behavior %s', async (behavior, expected) => {
    allowLoggedErrors('billing.purchase');
    billing.behavior = behavior;

    expect(await purchaseProduct(context, MONTHLY_ID)).toBe(expected);
    expect(getEntitlement().premium).toBe(false);
  });

  it('waits for the purchase sheet beyond the timeout', async () => {
    billing.entitlement = PREMIUM_REPLY;
    billing.purchase = () => resolveAfter(60_000, 'purchased');
    const purchase = purchaseProduct(context, MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await purchase).toBe('subscribed');
  });

  it.each(['fail', 'timeout'] as const)(
    'grants a paid purchase whose confirmation has behavior %s',
    async behavior => {
      expectLoggedErrors('billing.checkEntitlement');
      billing.behavior = behavior;
      billing.purchase = async () => 'purchased';
      const purchase = purchaseProduct(context, MONTHLY_ID);
      await jest.advanceTimersByTimeAsync(10_000);

      expect(await purchase).toBe('subscribed');
      expect(getEntitlement()).toMatchObject({
        expiresAt: '2027-01-08T20:00:00.000Z',
        isExpiryEstimated: true,
      });
    },
  );

  it('reports a purchase that the store does not list yet as pending', async () => {
    billing.purchase = async () => 'purchased';

    expect(await purchaseProduct(context, MONTHLY_ID)).toBe('pending');
  });

  it('reports a paid purchase as unsaved when storage is full', async () => {
    expectLoggedErrors('billing.checkEntitlement');
    setDiskFull(context.services, true);

    expect(await purchaseProduct(context, MONTHLY_ID)).toBe('unsaved');
  });
});

describe('restorePurchases', () => {
  it('supersedes a check made during a long sign-in', async () => {
    billing.restore = () => resolveAfter(60_000, PREMIUM_REPLY);
    const restore = restorePurchases(context);
    await refreshEntitlement(context);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await restore).toBe('subscribed');
  });

  it('does not undo a purchase made while it was stalled', async () => {
    billing.restore = () => resolveAfter(60_000, NO_STORE_ENTITLEMENT);
    const restore = restorePurchases(context);
    await purchaseProduct(context, MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(60_000);
    await restore;

    expect(getEntitlement().premium).toBe(true);
  });

  it('reports an account without a subscription', async () => {
    expect(await restorePurchases(context)).toBe('notSubscribed');
  });

  it('does not trust a negative reply while offline', async () => {
    context.services.network.setIsConnected(false);

    expect(await restorePurchases(context)).toBe('offline');
  });

  it('reports a failing store as unreachable', async () => {
    expectLoggedErrors('billing.restore');
    billing.behavior = 'fail';

    expect(await restorePurchases(context)).toBe('unreachable');
  });
});
