import { clamp } from '../../utils/math';

export const MIN_FREQUENCY_HZ = 250;
export const MAX_FREQUENCY_HZ = 16_000;
export const FREQUENCY_STEP_HZ = 10;

/** The pitch of tuned sounds until the user saves a match. */
export const DEFAULT_FREQUENCY_HZ = 4000;

export const FREQUENCY_RANGE_OCT = Math.log2(
  MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ,
);

/** Maps `frequencyHz` to its position in [0, 1] on the logarithmic pitch axis. */
export function convertFrequencyToPosition(frequencyHz: number): number {
  return Math.log2(frequencyHz / MIN_FREQUENCY_HZ) / FREQUENCY_RANGE_OCT;
}

export function convertPositionToFrequency(position: number): number {
  return MIN_FREQUENCY_HZ * 2 ** (position * FREQUENCY_RANGE_OCT);
}

export function isFrequencyInRange(frequencyHz: number): boolean {
  return frequencyHz >= MIN_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ;
}

export function clampFrequency(frequencyHz: number): number {
  return clamp(frequencyHz, MIN_FREQUENCY_HZ, MAX_FREQUENCY_HZ);
}

/** Rounds to the nearest step within the pitch range. */
export function roundFrequency(frequencyHz: number): number {
  return clampFrequency(
    Math.round(frequencyHz / FREQUENCY_STEP_HZ) * FREQUENCY_STEP_HZ,
  );
}
