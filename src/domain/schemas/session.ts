import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { toLocalDate } from '../../utils/localDate';
import {
  countSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
} from './primitives';
import { AMBIENCE_IDS, NOISE_TYPES } from './sound';

/** The audible time of one sound. */
const soundUsageSchema = z.object({
  presetId: idSchema.nullable(),
  /** Null for tones, music and a mix whose noise is silent. */
  noiseType: z.enum(NOISE_TYPES).nullable(),
  /** The loudest ambience of a mix. */
  ambience: z.enum(AMBIENCE_IDS).optional(),
  durationSec: countSchema,
});
export type SoundUsage = z.infer<typeof soundUsageSchema>;

/** One listening session. It names the sound that played longest, and `durationSec` is its total. */
export const sessionSchema = z
  .object({
    id: idSchema,
    startedAt: dateTimeSchema,
    /** Null while the session is active. */
    endedAt: dateTimeSchema.nullable(),
    /** The local calendar date at `startedAt`. */
    date: localDateSchema.optional(),
    /** Minutes east of UTC at `startedAt`. Format 1 did not record it. */
    utcOffsetMin: z.int().min(-minutesInDay).max(minutesInDay).optional(),
    mode: z.enum(['tune', 'sounds', 'sleep', 'quickRelief', 'music']),
    ...soundUsageSchema.shape,
    /** Each sound's own time. Omitted when only one sound played. */
    sounds: z.array(soundUsageSchema).optional(),
  })
  .transform(session => ({
    ...session,
    date: session.date ?? toLocalDate(new Date(session.startedAt)),
  }));
export type Session = z.infer<typeof sessionSchema>;
