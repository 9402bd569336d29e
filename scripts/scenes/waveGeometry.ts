import { createRange } from '../../src/utils/math';

const MAX_SEGMENT_WIDTH = 5;

export type WaveShape = 'valley' | 'peak' | 'ripples' | 'slope' | 'dunes';

/** Coordinates in the units of `width` and `height`. */
export interface Composition {
  width: number;
  height: number;
  circle: { cx: number; cy: number; r: number };
  /** The baseline of the farthest wave layer. */
  horizonY: number;
  layerSpacing: number;
  waveAmplitude: number;
  particleCount: number;
}

export const COMPOSITIONS = {
  square: {
    width: 100,
    height: 100,
    circle: { cx: 62, cy: 36, r: 13 },
    horizonY: 56,
    layerSpacing: 11,
    waveAmplitude: 5,
    particleCount: 0,
  },
  // A card shows only the middle half of the height.
  banner: {
    width: 400,
    height: 400,
    circle: { cx: 270, cy: 158, r: 27 },
    horizonY: 186,
    layerSpacing: 28,
    waveAmplitude: 12,
    particleCount: 46,
  },
  fullScreen: {
    width: 390,
    height: 844,
    circle: { cx: 195, cy: 256, r: 62 },
    horizonY: 316,
    layerSpacing: 108,
    waveAmplitude: 24,
    particleCount: 56,
  },
} satisfies Record<string, Composition>;

function calculateSine(cycles: number): number {
  return Math.sin(2 * Math.PI * cycles);
}

function calculateGaussian(distance: number, width: number): number {
  return Math.exp(-((distance / width) ** 2));
}

function calculateHillHeight(x: number, layerIndex: number): number {
  return (
    0.7 * calculateSine(0.9 * x + 0.37 * layerIndex - 0.1) +
    0.35 * calculateSine(2.1 * x + 0.61 * layerIndex + 0.35)
  );
}

/** The height of a layer above its baseline, in wave amplitudes, at `x` in [0, 1]. */
const WAVE_HEIGHT_FUNCTIONS: Record<
  WaveShape,
  (x: number, layerIndex: number) => number
> = {
  valley: (x, layerIndex) =>
    0.25 * calculateHillHeight(x, layerIndex) +
    2 -
    3.2 * calculateGaussian(x - 0.55, 0.22 - 0.015 * layerIndex),
  peak: (x, layerIndex) =>
    0.25 * calculateHillHeight(x, layerIndex) -
    0.8 +
    (5 - layerIndex) * calculateGaussian(x - 0.3, 0.15),
  ripples: (x, layerIndex) => 0.32 * calculateSine(4.5 * x + 0.4 * layerIndex),
  slope: (x, layerIndex) =>
    0.6 * calculateHillHeight(x, layerIndex) + 2.2 * (0.55 - x),
  dunes: (x, layerIndex) =>
    1.4 * calculateSine(0.6 * x + 0.45 * layerIndex + 0.1),
};

/** Returns the SVG path of one wave layer, filled down to the bottom edge. */
export function createWavePath(
  composition: Composition,
  shape: WaveShape,
  layerIndex: number,
): string {
  const { width, height, horizonY, layerSpacing, waveAmplitude } = composition;
  const baselineY = horizonY + layerIndex * layerSpacing;
  const segmentCount = Math.ceil(width / MAX_SEGMENT_WIDTH);
  const segmentWidth = width / segmentCount;
  const getY = (index: number) =>
    baselineY -
    waveAmplitude *
      WAVE_HEIGHT_FUNCTIONS[shape](index / segmentCount, layerIndex);

  // Each sample is the control point of a curve that ends midway to the next sample.
  const curves = createRange(segmentCount + 1).map(index => {
    const controlY = getY(index);
    const endY = (controlY + getY(index + 1)) / 2;
    const coordinates = [
      index * segmentWidth,
      controlY,
      (index + 0.5) * segmentWidth,
      endY,
    ];
    return `Q${coordinates.map(value => value.toFixed(2)).join(' ')}`;
  });
  return `M0 ${getY(0)}${curves.join('')}V${height}H0Z`;
}

/** Returns a repeatable pseudo-random number in [0, 1). */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * seed + 1) * 10_000) % 1;
}

/** Returns the positions of stars above the horizon, each with a `weight` in [0, 1). */
export function createParticles({
  width,
  horizonY,
  particleCount,
}: Composition) {
  return createRange(particleCount).map(index => ({
    x: (width * (index + hashToFraction(3 * index))) / particleCount,
    y: horizonY * 0.9 * hashToFraction(3 * index + 1),
    weight: hashToFraction(3 * index + 2),
  }));
}
