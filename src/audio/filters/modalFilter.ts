import type { FilterSection } from 'digital-filter/iir/biquad.js';
import { calculateMagnitudes, type Filter } from './Filter';

/** A decaying sine. Its amplitude falls to 1/e in `decaySec`. */
export interface Mode {
  frequencyHz: number;
  decaySec: number;
}

function getAngle({ frequencyHz }: Mode, sampleRate: number): number {
  return (2 * Math.PI * frequencyHz) / sampleRate;
}

function designResonator(mode: Mode, sampleRate: number): FilterSection {
  const radius = Math.exp(-1 / (mode.decaySec * sampleRate));
  const a1 = -2 * radius * Math.cos(getAngle(mode, sampleRate));
  return { b0: 1, b1: 0, b2: 0, a1, a2: radius ** 2 };
}

/**
 * Designs resonators in series, which answer a step with all of `modes` and no
 * click. The first section also differentiates, turning the step into an impulse.
 */
export function designModalFilter(
  modes: readonly Mode[],
  sampleRate: number,
): Filter {
  return modes.map((mode, index) => ({
    ...designResonator(mode, sampleRate),
    b1: index === 0 ? -1 : 0,
  }));
}

/** Returns the initial amplitude of `mode`, one of `modes`, after a unit step. */
export function calculateModeAmplitude(
  mode: Mode,
  modes: readonly Mode[],
  sampleRate: number,
): number {
  const otherResonators = modes
    .filter(other => other !== mode)
    .map(other => designResonator(other, sampleRate));
  const [magnitude = 1] = calculateMagnitudes(
    otherResonators,
    [mode.frequencyHz],
    sampleRate,
  );
  return magnitude / Math.sin(getAngle(mode, sampleRate));
}
