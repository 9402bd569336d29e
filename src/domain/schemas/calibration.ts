import { z } from 'zod';
import { dateTimeSchema, frequencyHzSchema } from './primitives';

export const EARS = ['left', 'right'] as const;
export type Ear = (typeof EARS)[number];

const LEVEL_LIMIT_DB = 150;

const thresholdSchema = z.object({
  freqHz: frequencyHzSchema,
  /** The lowest audible level, in dB relative to a tone at full volume. */
  level: z.number().min(-LEVEL_LIMIT_DB).max(LEVEL_LIMIT_DB),
  /** Set when the threshold lies outside the tested levels. */
  outOfRange: z.enum(['alwaysHeard', 'neverHeard']).nullable().default(null),
});
export type Threshold = z.infer<typeof thresholdSchema>;

export const earCalibrationSchema = z.object({
  ear: z.enum(EARS),
  thresholds: z.array(thresholdSchema).min(1),
  updatedAt: dateTimeSchema,
});
export type EarCalibration = z.infer<typeof earCalibrationSchema>;
