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

export function deinterleaveStereo(
  interleaved: Float32Array,
  sampleRate: number,
): StereoSignal {
  function readChannel(channelIndex: number): Signal {
    const samples = new Float32Array(interleaved.length / 2);
    for (let index = 0; index < samples.length; index++) {
      samples[index] = interleaved[2 * index + channelIndex] ?? 0;
    }
    return { samples, sampleRate };
  }
  return { left: readChannel(0), right: readChannel(1) };
}
