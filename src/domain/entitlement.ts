import type { Entitlement } from './schemas/entitlement';

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** A cached entitlement holds until `expiresAt` plus the grace period. */
export function hasPremiumAccess(
  { premium, expiresAt }: Entitlement,
  now: Date,
): boolean {
  if (!premium) {
    return false;
  }
  return (
    expiresAt === null ||
    now.getTime() <= Date.parse(expiresAt) + GRACE_PERIOD_MS
  );
}
