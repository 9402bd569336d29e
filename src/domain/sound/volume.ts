import { clamp, convertDbToGain } from '../../utils/math';
import type { Settings } from '../schemas/settings';

/** Volumes are slider values in [0, 1], where 1 is the phone's system volume. */
export const VOLUME_CAP = 0.8;

export function getMaxVolume(settings: Settings): number {
  return settings.isVolumeCapEnabled ? VOLUME_CAP : 1;
}

export function convertVolumeToGain(volume: number): number {
  return volume ** 2;
}

export function convertGainToVolume(gain: number): number {
  return Math.sqrt(gain);
}

/** −80 dB: the first position of a slider above silence. */
export const MIN_STEP_VOLUME = 0.01;

const VOLUME_STEPS_DB = { quieter: -1, louder: 1 };
export type VolumeStep = keyof typeof VOLUME_STEPS_DB;

/** Removes the rounding error that would keep opposite steps from returning to a whole percent. */
export function snapVolume(volume: number): number {
  const roundedVolume = Number(volume.toFixed(2));
  return Math.abs(volume - roundedVolume) < 1e-9 ? roundedVolume : volume;
}

/** Returns the volume after one step. A step never reaches silence or exceeds `maxVolume`. */
export function getSteppedVolume(
  volume: number,
  step: VolumeStep,
  maxVolume: number,
): number {
  const gain =
    convertVolumeToGain(volume) * convertDbToGain(VOLUME_STEPS_DB[step]);
  const minVolume =
    step === 'quieter' ? Math.min(volume, MIN_STEP_VOLUME) : MIN_STEP_VOLUME;
  return clamp(snapVolume(convertGainToVolume(gain)), minVolume, maxVolume);
}
