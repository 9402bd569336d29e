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
