import { z } from 'zod';
import { DEFAULT_FREQUENCY_HZ } from '../hearing/frequency';
import { frequencyHzSchema, idSchema, volumeSchema } from './primitives';

export const NOISE_TYPES = [
  'notched',
  'narrowband',
  'white',
  'pink',
  'brown',
] as const;
export type NoiseType = (typeof NOISE_TYPES)[number];

export const AMBIENCE_TYPES = ['none', 'rain', 'ocean'] as const;
export type AmbienceType = (typeof AMBIENCE_TYPES)[number];

export const BINAURAL_TYPES = ['none', 'focus', 'relax', 'deepSleep'] as const;
export type BinauralType = (typeof BINAURAL_TYPES)[number];

/** The frequency difference between the ears. */
export const BINAURAL_BEAT_HZ = { focus: 14, relax: 10, deepSleep: 3 };

export const MIN_NOTCH_WIDTH_OCT = 0.5;
export const MAX_NOTCH_WIDTH_OCT = 2;
export const notchWidthSchema = z
  .number()
  .min(MIN_NOTCH_WIDTH_OCT)
  .max(MAX_NOTCH_WIDTH_OCT);

export const TIMER_OPTIONS_MIN = [15, 30, 45, 60, 90];
const MAX_TIMER_MIN = 24 * 60;

/** Null plays until stopped. */
export const timerMinSchema = z.int().min(1).max(MAX_TIMER_MIN).nullable();

/** Everything that determines how a noise and its layers sound. */
export const soundSchema = z.object({
  noiseType: z.enum(NOISE_TYPES),
  centerHz: frequencyHzSchema,
  /** Per-ear overrides of `centerHz`. */
  leftCenterHz: frequencyHzSchema.nullable().default(null),
  rightCenterHz: frequencyHzSchema.nullable().default(null),
  notchWidthOct: notchWidthSchema,
  volume: volumeSchema,
  ambience: z.enum(AMBIENCE_TYPES),
  ambienceVolume: volumeSchema,
  binaural: z.enum(BINAURAL_TYPES),
  binauralVolume: volumeSchema,
});
export type Sound = z.infer<typeof soundSchema>;

export const DEFAULT_SOUND: Sound = {
  noiseType: 'pink',
  centerHz: DEFAULT_FREQUENCY_HZ,
  leftCenterHz: null,
  rightCenterHz: null,
  notchWidthOct: 1,
  volume: 0.3,
  ambience: 'none',
  ambienceVolume: 0.5,
  binaural: 'none',
  binauralVolume: 0.3,
};

/** What a screen plays next: a sound, the preset that it came from, and a timer. */
export const soundSelectionSchema = z.object({
  sound: soundSchema,
  presetId: idSchema.nullable(),
  timerMin: timerMinSchema,
});
export type SoundSelection = z.infer<typeof soundSelectionSchema>;
