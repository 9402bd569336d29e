import { z } from 'zod';
import {
  countSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
} from './primitives';
import { soundKeySchema } from './sound';

export const PROGRAM_IDS = ['sleepReset', 'habituation', 'focus'] as const;
export type ProgramId = (typeof PROGRAM_IDS)[number];

export const PROGRAM_DAY_COUNTS: Record<ProgramId, number> = {
  sleepReset: 7,
  habituation: 21,
  focus: 10,
};

export const programProgressSchema = z
  .object({
    programId: z.enum(PROGRAM_IDS),
    startedAt: localDateSchema,
    /** Day numbers, starting at 1. A restart clears them. */
    completedDays: z.array(z.int().min(1)),
    /** Every date with a completed day, ascending. A restart keeps them. */
    completedDates: z.array(localDateSchema).default([]),
    /** The streak as of the last completed date. */
    currentStreak: countSchema,
    longestStreak: countSchema,
  })
  .refine(
    ({ programId, completedDays }) =>
      completedDays.every(
        dayNumber => dayNumber <= PROGRAM_DAY_COUNTS[programId],
      ),
    {
      path: ['completedDays'],
      error: 'completedDays must not exceed the day count of programId',
    },
  );
export type ProgramProgress = z.infer<typeof programProgressSchema>;

/** What the user wrote in one lesson. */
export const lessonAnswerSchema = z.object({
  lessonId: idSchema,
  answer: z.string(),
  updatedAt: dateTimeSchema,
});

/** What the user has decided to do in a flare-up. An unanswered part is null or empty. */
export const flareUpPlanSchema = z.object({
  soundKey: soundKeySchema.nullable(),
  sentence: z.string(),
  activity: z.string(),
  person: z.string(),
  updatedAt: dateTimeSchema,
});
export type FlareUpPlan = z.infer<typeof flareUpPlanSchema>;
