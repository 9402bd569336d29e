import { z } from 'zod';
import { dateTimeSchema } from './primitives';

export const PRODUCT_IDS = [
  'sotto.premium.annual',
  'sotto.premium.monthly',
] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** The cached result of the last subscription check. */
export const entitlementSchema = z.object({
  premium: z.boolean().default(false),
  expiresAt: dateTimeSchema.nullable().default(null),
  /** `expiresAt` is only a cache bound and must not be displayed. */
  isExpiryEstimated: z.boolean().default(false),
  productId: z.enum(PRODUCT_IDS).nullable().default(null),
  lastCheckedAt: dateTimeSchema.nullable().default(null),
  /** Stays true after a lapse. */
  hasSubscribed: z.boolean().default(false),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
