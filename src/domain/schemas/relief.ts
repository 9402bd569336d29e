import { z } from 'zod';
import { countSchema, dateTimeSchema } from './primitives';
import { soundKeySchema } from './sound';

export const reliefScoreSchema = z
  .object({
    /** May refer to a deleted preset. */
    soundKey: soundKeySchema,
    wins: countSchema,
    trials: countSchema,
    score: z.number().min(0).max(1),
    /** Breaks ties between equal scores. */
    lastUsedAt: dateTimeSchema.nullable().default(null),
    /** The user reported that this sound makes the tinnitus worse. */
    isExcluded: z.boolean().default(false),
  })
  .refine(({ wins, trials }) => wins <= trials, {
    path: ['wins'],
    error: 'wins must not exceed trials',
  });
export type ReliefScore = z.infer<typeof reliefScoreSchema>;
