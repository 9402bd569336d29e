import { z } from 'zod';
import { TONE_TYPES } from '../hearing/tone';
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
  /** Null when the date is unknown, as in data from format 1. */
  intakeCompletedAt: dateTimeSchema.nullable().default(null),
  redFlagAcknowledged: z.boolean(),
  /** Null until the first match is saved. */
  matchedFreqHz: frequencyHzSchema.nullable().default(null),
  matchedLevel: volumeSchema.nullable().default(null),
  matchedToneType: z.enum(TONE_TYPES).nullable().default(null),
  /** Null when the date is unknown, as in data from format 1. */
  matchedAt: dateTimeSchema.nullable().default(null),
  /** Per-ear overrides of `matchedFreqHz`. */
  leftMatchedFreqHz: frequencyHzSchema.nullable().default(null),
  rightMatchedFreqHz: frequencyHzSchema.nullable().default(null),
  /** A language tag, or `SYSTEM_LOCALE`. */
  locale: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;
