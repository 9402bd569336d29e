import { toStoreEntitlement } from '../toStoreEntitlement';

const NOW = new Date('2027-03-10T00:00:00.000Z');
const MONTHLY_SUBSCRIPTION = {
  productId: 'sotto.premium.monthly',
  purchaseTimeMs: Date.parse('2027-02-01'),
};

it('grants nothing without a subscription', () => {
  expect(toStoreEntitlement([], NOW)).toEqual({
    premium: false,
    expiresAt: null,
    isExpiryEstimated: false,
    productId: null,
  });
});

it('grants nothing for an unknown product', () => {
  const subscription = { ...MONTHLY_SUBSCRIPTION, productId: 'sotto.other' };

  expect(toStoreEntitlement([subscription], NOW).premium).toBe(false);
});

it('uses the expiry time that the store reports', () => {
  const subscription = {
    ...MONTHLY_SUBSCRIPTION,
    expiryTimeMs: Date.parse('2027-04-01'),
  };

  expect(toStoreEntitlement([subscription], NOW)).toEqual({
    premium: true,
    expiresAt: '2027-04-01T00:00:00.000Z',
    isExpiryEstimated: false,
    productId: 'sotto.premium.monthly',
  });
});

it('keeps a past expiry time, so that an offline reply cannot restart the grace period', () => {
  const subscription = {
    ...MONTHLY_SUBSCRIPTION,
    expiryTimeMs: Date.parse('2027-03-01'),
  };

  expect(toStoreEntitlement([subscription], NOW)).toMatchObject({
    premium: true,
    expiresAt: '2027-03-01T00:00:00.000Z',
  });
});

it.each([
  ['sotto.premium.monthly', '2027-03-05', '2027-04-05T00:00:00.000Z'],
  ['sotto.premium.monthly', '2027-02-10', '2027-04-10T00:00:00.000Z'],
  ['sotto.premium.monthly', '2027-01-31', '2027-03-31T00:00:00.000Z'],
  ['sotto.premium.annual', '2024-06-01', '2027-06-01T00:00:00.000Z'],
])(
  'estimates that %s bought on %s expires at %s',
  (productId, purchaseDate, expiresAt) => {
    const subscription = {
      productId,
      purchaseTimeMs: Date.parse(purchaseDate),
    };

    expect(toStoreEntitlement([subscription], NOW)).toMatchObject({
      expiresAt,
      isExpiryEstimated: true,
    });
  },
);

it('prefers the annual subscription when both are active', () => {
  const annualSubscription = {
    ...MONTHLY_SUBSCRIPTION,
    productId: 'sotto.premium.annual',
  };

  const { productId } = toStoreEntitlement(
    [MONTHLY_SUBSCRIPTION, annualSubscription],
    NOW,
  );

  expect(productId).toBe('sotto.premium.annual');
});
