import { z } from 'zod';
import { countSchema } from './primitives';

const songFailureSchema = z.enum(['unplayable', 'truncated']);
export type SongFailure = z.infer<typeof songFailureSchema>;

/** The app's copy of a music file that the user picked. */
export const songSchema = z.object({
  title: z.string(),
  /** ASCII name in the `music` directory, which also identifies the song. iOS changes absolute paths on update. */
  fileName: z.string().min(1),
  durationSec: z.number().positive(),
  /** Null for a file from format 1, until it has been measured. */
  sizeBytes: countSchema.nullable(),
  /** How the last attempt to play the song failed. Absent for a song that plays. */
  failure: songFailureSchema.optional(),
  /** Shuffled songs play in ascending order of this value. Absent for a file from format 1. */
  shuffleKey: z.number().optional(),
});
export type Song = z.infer<typeof songSchema>;

/** Where the playlist continues. */
export const musicPositionSchema = z.object({
  fileName: songSchema.shape.fileName,
  positionSec: z.number().min(0),
});
