import { z } from 'zod';
import { intakeSchema } from './intake';
import {
  dateTimeSchema,
  frequencyHzSchema,
  idSchema,
  volumeSchema,
} from './primitives';

export const profileSchema = z.object({
  id: idSchema,
  createdAt: dateTimeSchema,
  /** Null until onboarding is complete. */
  intake: intakeSchema.nullable(),
  redFlagAcknowledged: z.boolean(),
  /** Null until the first match is saved. */
  matchedFreqHz: frequencyHzSchema.nullable().default(null),
  matchedLevel: volumeSchema.nullable().default(null),
  /** Per-ear overrides of `matchedFreqHz`. */
  leftMatchedFreqHz: frequencyHzSchema.nullable().default(null),
  rightMatchedFreqHz: frequencyHzSchema.nullable().default(null),
  /** A language tag, or `SYSTEM_LOCALE`. */
  locale: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;
