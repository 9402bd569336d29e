import { z } from 'zod';

export const MAX_VISIT_QUESTION_COUNT = 3;
export const MAX_VISIT_QUESTION_LENGTH = 100;

/** What the user wants to ask their clinician. The report prints those that are not blank. */
export const visitQuestionsSchema = z
  .array(z.string().max(MAX_VISIT_QUESTION_LENGTH))
  .max(MAX_VISIT_QUESTION_COUNT);
