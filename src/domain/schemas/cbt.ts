import { z } from 'zod';
import { dateTimeSchema, idSchema, localDateSchema } from './primitives';

export const EXERCISE_IDS = [
  'thoughtRecord',
  'reframing',
  'relaxedBreathing',
  'attentionShift',
  'muscleRelaxation',
] as const;
export type ExerciseId = (typeof EXERCISE_IDS)[number];

const answersSchema = z.array(z.string());

export const cbtRecordSchema = z.object({
  id: idSchema,
  /** Normally an `ExerciseId`. A record with another id stays readable. */
  exerciseId: idSchema,
  /** One answer per question, in the exercise's order. */
  answers: answersSchema,
  createdAt: dateTimeSchema,
  /** The local calendar date at `createdAt`. */
  date: localDateSchema.optional(),
});
export type CbtRecord = z.infer<typeof cbtRecordSchema>;

/** The unsaved answers of each exercise. */
export const exerciseDraftsSchema = z.partialRecord(
  z.enum(EXERCISE_IDS),
  answersSchema,
);
