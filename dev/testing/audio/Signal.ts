import type { Ear } from '../../../src/domain/schemas/calibration';

export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

export type StereoSignal = Record<Ear, Signal>;

export function sliceSignal(
  { samples, sampleRate }: Signal,
  startSec: number,
  endSec = samples.length / sampleRate,
): Signal {
  const startIndex = Math.round(startSec * sampleRate);
  const endIndex = Math.round(endSec * sampleRate);
  return { samples: samples.subarray(startIndex, endIndex), sampleRate };
}
