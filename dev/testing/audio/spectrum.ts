import FFT from 'fft.js';
import type { PowerSpectrum } from '../../../src/audio/filters/PowerSpectrum';
import { calculateSum, createRange } from '../../../src/utils/math';
import { convertPowerToDb } from './levels';
import type { Signal } from './Signal';

export type Band = readonly [lowHz: number, highHz: number];

const DEFAULT_FFT_SIZE = 32_768;
const SEGMENT_OVERLAP_FACTOR = 3;

/** Returns a sin⁴ window, whose leakage falls fast enough to measure a 90 dB notch. */
function createWindow(size: number): number[] {
  const { PI, sin } = Math;
  return createRange(size).map(index => sin((PI * index) / size) ** 4);
}

const analyzersBySize = new Map<number, { fft: FFT; window: number[] }>();

/** Creating the tables takes longer than analyzing a short signal, so they are cached. */
function getAnalyzer(fftSize: number) {
  const analyzer = analyzersBySize.get(fftSize) ?? {
    fft: new FFT(fftSize),
    window: createWindow(fftSize),
  };
  analyzersBySize.set(fftSize, analyzer);
  return analyzer;
}

/** Estimates the power spectrum by Welch's method. */
export function measureSpectrum(
  { samples, sampleRate }: Signal,
  fftSize = DEFAULT_FFT_SIZE,
): PowerSpectrum {
  if (samples.length < fftSize) {
    throw new RangeError(
      `signal must have at least ${fftSize} frames, received ${samples.length}`,
    );
  }
  const { fft, window } = getAnalyzer(fftSize);
  const hopSize = Math.floor(fftSize / SEGMENT_OVERLAP_FACTOR);
  const segmentCount = Math.floor((samples.length - fftSize) / hopSize) + 1;
  const segment = new Float64Array(fftSize);
  const transform = new Float64Array(2 * fftSize);
  const energies = new Float64Array(fftSize / 2);
  for (const segmentIndex of createRange(segmentCount)) {
    const offset = segmentIndex * hopSize;
    for (let index = 0; index < fftSize; index++) {
      segment[index] = (samples[offset + index] ?? 0) * (window[index] ?? 0);
    }
    fft.realTransform(transform, segment);
    for (let bin = 0; bin < energies.length; bin++) {
      const real = transform[2 * bin] ?? 0;
      const imaginary = transform[2 * bin + 1] ?? 0;
      energies[bin] =
        (energies[bin] ?? 0) + real * real + imaginary * imaginary;
    }
  }
  const windowEnergy = calculateSum(window.map(weight => weight * weight));
  const scale = 2 / (segmentCount * fftSize * windowEnergy);
  return Array.from(energies, (energy, bin) => ({
    frequencyHz: (bin * sampleRate) / fftSize,
    power: energy * scale,
  }));
}

export function createBand(centerHz: number, widthOct: number): Band {
  return [centerHz / 2 ** (widthOct / 2), centerHz * 2 ** (widthOct / 2)];
}

function sliceSpectrum(
  spectrum: PowerSpectrum,
  [lowHz, highHz]: Band,
): PowerSpectrum {
  return spectrum.filter(
    ({ frequencyHz }) => frequencyHz >= lowHz && frequencyHz < highHz,
  );
}

export function getBinPowers(spectrum: PowerSpectrum, band: Band): number[] {
  return sliceSpectrum(spectrum, band).map(({ power }) => power);
}

export function getBandLevelDb(spectrum: PowerSpectrum, band: Band): number {
  return convertPowerToDb(calculateSum(getBinPowers(spectrum, band)));
}

export function getBandPowerFraction(
  spectrum: PowerSpectrum,
  band: Band,
): number {
  const totalPower = calculateSum(spectrum.map(({ power }) => power));
  return calculateSum(getBinPowers(spectrum, band)) / totalPower;
}

/** Returns the power-weighted mean frequency; for a pure tone, its frequency. */
export function getCentroidHz(
  spectrum: PowerSpectrum,
  band: Band = [0, Infinity],
): number {
  const bins = sliceSpectrum(spectrum, band);
  return (
    calculateSum(bins.map(({ frequencyHz, power }) => frequencyHz * power)) /
    calculateSum(bins.map(({ power }) => power))
  );
}
