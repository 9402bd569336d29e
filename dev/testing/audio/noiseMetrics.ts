import filter from 'digital-filter/core/filter.js';
import { highpass, highshelf } from 'digital-filter/iir/biquad.js';
import elliptic from 'digital-filter/iir/elliptic.js';
import type { Notch } from '../../../src/audio/filters/bandFilters';
import { calculateMagnitudes } from '../../../src/audio/filters/Filter';
import {
  calculateMean,
  calculateSum,
  createRange,
} from '../../../src/utils/math';
import { convertPowerToDb } from './levels';
import type { Signal, StereoSignal } from './Signal';
import {
  type Band,
  createBand,
  getBinPowers,
  measureSpectrum,
} from './spectrum';

const INNER_STOP_BAND_FRACTION = 0.8;
const LOUDNESS_OFFSET_DB = -0.691;
const BAND_FILTER_DESIGN = { order: 4, rippleDb: 0.1, attenuationDb: 60 };

/** The third-octave bands from 100 Hz to 16 kHz, in octaves from the middle one. */
const BAND_POSITIONS_OCT = createRange(23).map(index => (index - 11) / 3);
const MIDDLE_BAND_HZ = 1260;

/**
 * Returns how far the strongest bin in the inner 80% of the stop band lies
 * under the mean of the half octave of pass band below the notch.
 */
export function measureNotchDepthDb(
  signal: Signal,
  { centerHz, notchWidthOct }: Notch,
): number {
  const spectrum = measureSpectrum(signal);
  const stopBand = createBand(
    centerHz,
    notchWidthOct * INNER_STOP_BAND_FRACTION,
  );
  const passBand = createBand(centerHz / 2 ** (notchWidthOct / 2 + 0.5), 0.5);
  return convertPowerToDb(
    calculateMean(getBinPowers(spectrum, passBand)) /
      Math.max(...getBinPowers(spectrum, stopBand)),
  );
}

/** Fits a line to the power density of the third-octave bands from 100 Hz to 16 kHz. */
export function measureSpectralSlope({ left, right }: StereoSignal) {
  const spectrum = [left, right].flatMap(signal => measureSpectrum(signal));
  const points = BAND_POSITIONS_OCT.map(positionOct => {
    const band = createBand(MIDDLE_BAND_HZ * 2 ** positionOct, 1 / 3);
    const density = calculateMean(getBinPowers(spectrum, band));
    return { positionOct, levelDb: convertPowerToDb(density) };
  });
  const meanDb = calculateMean(points.map(({ levelDb }) => levelDb));
  const slopeDbPerOct =
    calculateSum(points.map(point => point.positionOct * point.levelDb)) /
    calculateSum(points.map(point => point.positionOct ** 2));
  const deviationsDb = points.map(({ positionOct, levelDb }) =>
    Math.abs(levelDb - meanDb - slopeDbPerOct * positionOct),
  );
  return { slopeDbPerOct, maxDeviationDb: Math.max(...deviationsDb) };
}

/** Returns the part of the signal that lies inside the band. */
export function filterBand(
  { samples, sampleRate }: Signal,
  [lowHz, highHz]: Band,
): Signal {
  const { order, rippleDb, attenuationDb } = BAND_FILTER_DESIGN;
  const coefs = elliptic(
    order,
    [lowHz, highHz],
    sampleRate,
    rippleDb,
    attenuationDb,
    'bandpass',
  );
  return { samples: filter(samples.slice(), { coefs }), sampleRate };
}

function measureKWeightedPower(signal: Signal): number {
  const { sampleRate } = signal;
  const spectrum = measureSpectrum(signal);
  const weights = calculateMagnitudes(
    [
      highshelf(1500, Math.SQRT1_2, sampleRate, 4),
      highpass(38, 0.5, sampleRate),
    ],
    spectrum.map(({ frequencyHz }) => frequencyHz),
    sampleRate,
  );
  return calculateSum(
    spectrum.map(({ power }, bin) => power * (weights[bin] ?? 0) ** 2),
  );
}

/** Returns the ungated ITU-R BS.1770 loudness. */
export function measureLoudnessLufs({ left, right }: StereoSignal): number {
  const power = measureKWeightedPower(left) + measureKWeightedPower(right);
  return LOUDNESS_OFFSET_DB + convertPowerToDb(power);
}
