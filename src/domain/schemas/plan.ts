import { z } from 'zod';
import { countSchema, idSchema } from './primitives';

export const planStepSchema = z.object({
  id: idSchema,
  kind: z.enum(['tune', 'sleep', 'program', 'journal', 'cbt']),
  /** The program id of a `program` step, or the exercise id of a `cbt` step. */
  targetId: z.string().nullable(),
  order: countSchema,
  done: z.boolean(),
  isSkipped: z.boolean().default(false),
});
export type PlanStep = z.infer<typeof planStepSchema>;
