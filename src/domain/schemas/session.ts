import { z } from 'zod';
import { toLocalDate } from '../../utils/localDate';
import {
  countSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
} from './primitives';
import { NOISE_TYPES } from './sound';

/** One listening session. */
export const sessionSchema = z
  .object({
    id: idSchema,
    startedAt: dateTimeSchema,
    /** Null while the session is active. */
    endedAt: dateTimeSchema.nullable(),
    /** The local calendar date at `startedAt`. */
    date: localDateSchema.optional(),
    mode: z.enum(['tune', 'sounds', 'sleep', 'quickRelief', 'music']),
    presetId: idSchema.nullable(),
    /** Null for tones and music. */
    noiseType: z.enum(NOISE_TYPES).nullable(),
    /** Audible time only. */
    durationSec: countSchema,
  })
  .transform(session => ({
    ...session,
    date: session.date ?? toLocalDate(new Date(session.startedAt)),
  }));
export type Session = z.infer<typeof sessionSchema>;
