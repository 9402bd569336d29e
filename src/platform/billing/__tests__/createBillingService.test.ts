import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { createBillingService } from '../createBillingService';

const ANNUAL_PRODUCT = {
  id: 'sotto.premium.annual',
  displayPrice: '€39.99',
  price: 39.99,
  currencyCode: 'EUR',
};
const MONTHLY_PRODUCT = {
  id: 'sotto.premium.monthly',
  displayPrice: '€5.99',
  price: 5.99,
  currencyCode: 'EUR',
};

function createFixture() {
  const store = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getActiveSubscriptions: jest.fn().mockResolvedValue([]),
    synchronizeAccount: jest.fn(),
    openSubscriptionManagement: jest.fn(),
    onTransactionUpdate: jest.fn(),
  };
  return { store, billing: createBillingService(store, new FakeClock()) };
}

it('lists the annual product first, in any order from the store', async () => {
  const { billing, store } = createFixture();
  store.getProducts.mockResolvedValue([MONTHLY_PRODUCT, ANNUAL_PRODUCT]);

  expect(await billing.getProducts()).toEqual([
    ANNUAL_PRODUCT,
    MONTHLY_PRODUCT,
  ]);
});

it('rejects when the store sells neither product', async () => {
  const { billing, store } = createFixture();
  store.getProducts.mockResolvedValue([]);

  await expect(billing.getProducts()).rejects.toThrow('The store sells none');
});

it('rejects a failed entitlement query instead of reporting a lapse', async () => {
  const { billing, store } = createFixture();
  store.getActiveSubscriptions.mockRejectedValue(new Error('Disconnected'));

  await expect(billing.getEntitlement()).rejects.toThrow('Disconnected');
});

it('checks the entitlement without the sign-in that synchronizing needs', async () => {
  const { billing, store } = createFixture();

  await billing.getEntitlement();

  expect(store.synchronizeAccount).not.toHaveBeenCalled();
});

it('restores a subscription that appears after synchronizing', async () => {
  const { billing, store } = createFixture();
  store.synchronizeAccount.mockImplementation(async () => {
    store.getActiveSubscriptions.mockResolvedValue([
      {
        productId: 'sotto.premium.annual',
        purchaseTimeMs: Date.parse('2026-06-01'),
      },
    ]);
  });

  expect(await billing.restore()).toMatchObject({
    premium: true,
    productId: 'sotto.premium.annual',
  });
});
