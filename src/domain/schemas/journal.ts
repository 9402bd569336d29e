import { z } from 'zod';
import {
  dateTimeSchema,
  idSchema,
  localDateSchema,
  nameSchema,
} from './primitives';

export const JOURNAL_METRICS = [
  'loudness',
  'distress',
  'sleep',
  'stress',
  'mood',
] as const;
export type JournalMetric = (typeof JOURNAL_METRICS)[number];

export const MAX_RATING = 10;
export const MAX_NOTE_LENGTH = 1000;

export const JOURNAL_TAGS = [
  'loudPlace',
  'caffeine',
  'alcohol',
  'unwell',
  'exercise',
  'jawOrNeck',
] as const;
export type JournalTag = (typeof JOURNAL_TAGS)[number];

/** Null until the user sets it. */
const ratingSchema = z.int().min(0).max(MAX_RATING).nullable();

/** The contents of the journal form for one date. */
export const journalDraftSchema = z.object({
  date: localDateSchema,
  loudness: ratingSchema,
  distress: ratingSchema,
  sleep: ratingSchema,
  stress: ratingSchema,
  mood: ratingSchema,
  tags: z.array(z.enum(JOURNAL_TAGS)).default([]),
  /** The names of the user's own tags. */
  customTags: z.array(nameSchema).default([]),
  note: z.string().max(MAX_NOTE_LENGTH),
});
export type JournalDraft = z.infer<typeof journalDraftSchema>;

export const journalEntrySchema = z.object({
  id: idSchema,
  ...journalDraftSchema.shape,
  updatedAt: dateTimeSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
