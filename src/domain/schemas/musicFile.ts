import { z } from 'zod';

/** The app's copy of the music file that the user picked last. */
export const musicFileSchema = z.object({
  title: z.string(),
  /** ASCII name in the `music` directory. iOS changes absolute paths on update. */
  fileName: z.string().min(1),
  durationSec: z.number().positive(),
});
export type MusicFile = z.infer<typeof musicFileSchema>;
