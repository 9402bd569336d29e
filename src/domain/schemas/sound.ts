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

export const AMBIENCE_IDS = [
  'rain',
  'ocean',
  'stream',
  'wind',
  'crickets',
  'chimes',
] as const;
export type AmbienceId = (typeof AMBIENCE_IDS)[number];
export const MAX_AMBIENCE_COUNT = 3;

export const AMBIENCE_TYPES = ['none', ...AMBIENCE_IDS] as const;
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

/** The noise that a notch is cut from. */
export const NOTCH_BASES = ['white', 'pink', 'brown'] as const;
export const MAX_TONE_GAIN_DB = 12;
const toneGainDbSchema = z
  .number()
  .min(-MAX_TONE_GAIN_DB)
  .max(MAX_TONE_GAIN_DB);

const ambienceLayerSchema = z.object({
  ambience: z.enum(AMBIENCE_IDS),
  ambienceVolume: volumeSchema,
});
export type AmbienceLayer = z.infer<typeof ambienceLayerSchema>;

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
  notchBase: z.enum(NOTCH_BASES).default('white'),
  bassDb: toneGainDbSchema.default(0),
  trebleDb: toneGainDbSchema.default(0),
  /** From −1 (left ear only) to 1 (right ear only). */
  balance: z.number().min(-1).max(1).default(0),
  volume: volumeSchema,
  ambience: z.enum(AMBIENCE_TYPES),
  ambienceVolume: volumeSchema,
  /** The ambiences after the first. */
  extraLayers: z
    .array(ambienceLayerSchema)
    .max(MAX_AMBIENCE_COUNT - 1)
    .default([]),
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
  notchBase: 'white',
  bassDb: 0,
  trebleDb: 0,
  balance: 0,
  volume: 0.3,
  ambience: 'none',
  ambienceVolume: 0.5,
  extraLayers: [],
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

/** Refers to a plain noise, or to a preset or soundscape by its `presetId`. */
export const soundKeySchema = z.union([
  z.enum(NOISE_TYPES),
  z.templateLiteral(['preset:', idSchema]),
]);
export type SoundKey = z.infer<typeof soundKeySchema>;

/** A sound, and the preset or soundscape that it came from. */
export type SoundChoice = Pick<SoundSelection, 'sound' | 'presetId'>;
