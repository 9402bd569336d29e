import type { Ear } from '../schemas/calibration';

export const TONE_TYPES = ['pure', 'narrowband'] as const;
export type ToneType = (typeof TONE_TYPES)[number];

export type EarSelection = Ear | 'both';

/** A test signal for pitch matching and calibration. */
export interface Tone {
  toneType: ToneType;
  frequencyHz: number;
  volume: number;
  ear: EarSelection;
  /** Switches on and off about twice a second, to stand out from tinnitus. */
  isPulsed: boolean;
}
