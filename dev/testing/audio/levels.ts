import { createRange } from '../../../src/utils/math';
import { type Signal, sliceSignal } from './Signal';

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}

/** Returns the difference between the largest and the smallest of `values`. */
export function calculateSpread(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function calculateMeanProduct(first: Float32Array, second: Float32Array) {
  const frameCount = Math.min(first.length, second.length);
  let sum = 0;
  for (let index = 0; index < frameCount; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum / frameCount;
}

function measurePower({ samples }: Signal): number {
  return calculateMeanProduct(samples, samples);
}

/** Returns the RMS level in dB relative to full scale. */
export function measureLevelDb(signal: Signal): number {
  return convertPowerToDb(measurePower(signal));
}

/** Returns the level of each complete window of `windowSec`. */
export function measureEnvelopeDb(signal: Signal, windowSec: number): number[] {
  const durationSec = signal.samples.length / signal.sampleRate;
  return createRange(Math.floor(durationSec / windowSec)).map(index =>
    measureLevelDb(
      sliceSignal(signal, index * windowSec, (index + 1) * windowSec),
    ),
  );
}

/** Returns the largest sample magnitude, or NaN if any sample is NaN. */
export function measurePeak({ samples }: Signal): number {
  // Jest's sandbox makes a global lookup per sample slow.
  const { abs, max } = Math;
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

/** Returns the largest difference between adjacent samples, which exposes clicks. */
export function measureMaxStep({ samples, sampleRate }: Signal): number {
  const steps = samples
    .subarray(1)
    .map((sample, index) => sample - (samples[index] ?? 0));
  return measurePeak({ samples: steps, sampleRate });
}

/** Returns 1.8 for uniform noise, 3 for Gaussian noise and more for impulsive sound. */
export function measureKurtosis(signal: Signal): number {
  const squares = signal.samples.map(sample => sample * sample);
  return calculateMeanProduct(squares, squares) / measurePower(signal) ** 2;
}

/** Returns the normalized correlation of `first` with `second`, `lagFrames` later. */
export function measureCorrelation(
  first: Signal,
  second: Signal,
  lagFrames = 0,
): number {
  return (
    calculateMeanProduct(first.samples, second.samples.subarray(lagFrames)) /
    Math.sqrt(measurePower(first) * measurePower(second))
  );
}
