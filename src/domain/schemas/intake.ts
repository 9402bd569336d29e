import { z } from 'zod';

const impactSchema = z.int().min(0).max(4);

export const intakeSchema = z.object({
  duration: z.enum(['under3Months', 'from3To12Months', 'overOneYear']),
  character: z.enum(['tone', 'hiss', 'buzz', 'roar', 'pulsing', 'other']),
  side: z.enum(['left', 'right', 'both', 'inHead']),
  sleepImpact: impactSchema,
  focusImpact: impactSchema,
  suddenOnset: z.boolean(),
  hearingLoss: z.boolean(),
  dizziness: z.boolean(),
});
export type Intake = z.infer<typeof intakeSchema>;

/** The answers of an intake that is still in progress. */
export const intakeDraftSchema = intakeSchema.partial();
export type IntakeDraft = z.infer<typeof intakeDraftSchema>;
