import { z } from 'zod';
import { idSchema, volumeSchema } from './primitives';
import { DEFAULT_SOUND, notchWidthSchema, soundSelectionSchema } from './sound';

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
  shouldRepeatMusic: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;
