import {
  applyStoreReply,
  getSubscriptionStatus,
  hasPremiumAccess,
  NO_STORE_ENTITLEMENT,
} from '../entitlement';
import type { Entitlement } from '../schemas/entitlement';

const PREMIUM_REPLY = {
  premium: true,
  expiresAt: '2027-02-01T00:00:00.000Z',
  isExpiryEstimated: false,
  productId: 'sotto.premium.monthly',
} as const;
const CACHED: Entitlement = {
  ...PREMIUM_REPLY,
  lastCheckedAt: '2027-01-01T00:00:00.000Z',
  hasSubscribed: true,
};
const BEFORE_EXPIRY = new Date('2027-01-15T00:00:00.000Z');
const AFTER_GRACE = new Date('2027-02-10T00:00:00.000Z');

describe('hasPremiumAccess', () => {
  it.each([
    ['2027-01-31T23:59:59.999Z', true],
    ['2027-02-03T23:59:59.999Z', true],
    ['2027-02-04T00:00:00.000Z', true],
    ['2027-02-04T00:00:00.001Z', false],
  ])('at %s, for an expiry on February 1, is %s', (now, expected) => {
    expect(hasPremiumAccess(CACHED, new Date(now))).toBe(expected);
  });

  it('gives a revoked subscription no grace', () => {
    expect(hasPremiumAccess({ ...CACHED, premium: false }, BEFORE_EXPIRY)).toBe(
      false,
    );
  });
});

describe('getSubscriptionStatus', () => {
  it.each([
    ['active', {}, BEFORE_EXPIRY],
    ['unconfirmed', {}, AFTER_GRACE],
    ['lapsed', NO_STORE_ENTITLEMENT, AFTER_GRACE],
    ['free', { ...NO_STORE_ENTITLEMENT, hasSubscribed: false }, AFTER_GRACE],
  ])('reports %s', (expected, changes, now) => {
    expect(getSubscriptionStatus({ ...CACHED, ...changes }, now)).toBe(
      expected,
    );
  });
});

describe('applyStoreReply', () => {
  it('ends premium on a negative reply while connected', () => {
    expect(
      applyStoreReply(CACHED, NO_STORE_ENTITLEMENT, {
        now: BEFORE_EXPIRY,
        isConnected: true,
      }),
    ).toEqual({
      ...NO_STORE_ENTITLEMENT,
      lastCheckedAt: '2027-01-15T00:00:00.000Z',
      hasSubscribed: true,
    });
  });

  it('ignores a negative reply while offline', () => {
    expect(
      applyStoreReply(CACHED, NO_STORE_ENTITLEMENT, {
        now: BEFORE_EXPIRY,
        isConnected: false,
      }),
    ).toBe(CACHED);
  });

  it('ignores an earlier expiry while offline', () => {
    const reply = { ...PREMIUM_REPLY, expiresAt: '2027-01-01T00:00:00.000Z' };

    expect(
      applyStoreReply(CACHED, reply, {
        now: BEFORE_EXPIRY,
        isConnected: false,
      }),
    ).toBe(CACHED);
  });

  it('accepts a renewal while offline', () => {
    const reply = { ...PREMIUM_REPLY, expiresAt: '2027-03-01T00:00:00.000Z' };

    expect(
      applyStoreReply(CACHED, reply, { now: AFTER_GRACE, isConnected: false })
        .expiresAt,
    ).toBe('2027-03-01T00:00:00.000Z');
  });

  it('restarts the grace period during the store’s billing grace', () => {
    expect(
      applyStoreReply(CACHED, PREMIUM_REPLY, {
        now: AFTER_GRACE,
        isConnected: true,
      }),
    ).toMatchObject({
      expiresAt: '2027-02-10T00:00:00.000Z',
      isExpiryEstimated: true,
    });
  });

  it('does not treat an expired offline reply as billing grace', () => {
    expect(
      applyStoreReply(CACHED, PREMIUM_REPLY, {
        now: AFTER_GRACE,
        isConnected: false,
      }).expiresAt,
    ).toBe('2027-02-01T00:00:00.000Z');
  });
});
