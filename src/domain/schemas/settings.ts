import { z } from 'zod';
import { idSchema, volumeSchema } from './primitives';
import {
  DEFAULT_SOUND,
  notchWidthSchema,
  soundSelectionSchema,
  timerMinSchema,
} from './sound';

export const settingsSchema = z.object({
  isVolumeCapEnabled: z.boolean().default(true),
  shouldMixWithOtherAudio: z.boolean().default(false),
  /** What the Sounds tab shows. */
  editorSelection: soundSelectionSchema.default({
    sound: DEFAULT_SOUND,
    presetId: null,
    timerMin: null,
  }),
  /** What Sleep Mode played last. `sleepVolume` sets its level. */
  sleepSelection: soundSelectionSchema.default({
    sound: DEFAULT_SOUND,
    presetId: null,
    timerMin: 30,
  }),
  /** The preset that was played or saved last. */
  lastPresetId: idSchema.nullable().default(null),
  sleepVolume: volumeSchema.default(DEFAULT_SOUND.volume),
  /** The volume of the Relief Engine and of Quick Relief. */
  reliefVolume: volumeSchema.default(DEFAULT_SOUND.volume),
  /** The volume of listen tasks in programs. */
  programVolume: volumeSchema.default(DEFAULT_SOUND.volume),
  musicVolume: volumeSchema.default(0.5),
  musicNotchWidthOct: notchWidthSchema.default(1),
  musicRepeatMode: z.enum(['off', 'all', 'one']).default('off'),
  isMusicShuffled: z.boolean().default(false),
  musicTimerMin: timerMinSchema.default(null),
  /** The volume of the soft sound in Help. */
  helpVolume: volumeSchema.default(0.2),
  /** The ISO 3166-1 alpha-2 code of the helplines to show. Null follows the phone's region. */
  helplineRegion: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable()
    .default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
