import { type FilterSection, highpass } from 'digital-filter/iir/biquad.js';
import { createRange } from '../../utils/math';
import type { Filter } from './Filter';

const PINK_FIRST_POLE_HZ = 20;
const PINK_POLE_RATIO = 5;
const PINK_POLE_COUNT = 6;

const BROWN_CORNER_HZ = 22;

// A digital pole's slope flattens toward the Nyquist frequency. One zero on
// the negative real axis restores it up to 16 kHz at 44.1 kHz and above.
const PINK_CORRECTION_ZERO = -0.063;
const BROWN_CORRECTION_ZERO = -0.13;

/** Returns the real z-plane pole or zero whose corner is at `cornerHz`. */
function convertCornerToRoot(cornerHz: number, sampleRate: number): number {
  return Math.exp(-2 * Math.asinh((Math.PI * cornerHz) / sampleRate));
}

/** Creates a first-order section with unity gain at 0 Hz. */
function createFirstOrderSection({ pole = 0, zero = 0 }): FilterSection {
  const gain = (1 - pole) / (1 - zero);
  return { b0: gain, b1: -gain * zero, b2: 0, a1: -pole, a2: 0 };
}

/**
 * Multiplies first-order sections in pairs, which halves the node count. It
 * pairs the outermost ones, because two close poles lose precision in 32 bits.
 */
function pairFirstOrderSections(sections: Filter): Filter {
  const [first, ...innerSections] = sections;
  const last = innerSections.pop();
  if (!first || !last) {
    return sections;
  }
  const product = {
    b0: first.b0 * last.b0,
    b1: first.b0 * last.b1 + first.b1 * last.b0,
    b2: first.b1 * last.b1,
    a1: first.a1 + last.a1,
    a2: first.a1 * last.a1,
  };
  return [product, ...pairFirstOrderSections(innerSections)];
}

export function designOnePoleLowPass(
  cornerHz: number,
  sampleRate: number,
): FilterSection {
  return createFirstOrderSection({
    pole: convertCornerToRoot(cornerHz, sampleRate),
  });
}

/** Designs a −3 dB/octave slope from alternating, evenly spaced poles and zeros. */
export function designPinkFilter(sampleRate: number): Filter {
  const shelves = createRange(PINK_POLE_COUNT).map(index => {
    const poleHz = PINK_FIRST_POLE_HZ * PINK_POLE_RATIO ** index;
    const zeroHz = poleHz * Math.sqrt(PINK_POLE_RATIO);
    return createFirstOrderSection({
      pole: convertCornerToRoot(poleHz, sampleRate),
      zero: convertCornerToRoot(zeroHz, sampleRate),
    });
  });
  return pairFirstOrderSections([
    ...shelves,
    createFirstOrderSection({ zero: PINK_CORRECTION_ZERO }),
  ]);
}

/**
 * Designs a −6 dB/octave slope from a leaky integrator. The high-pass removes
 * infrasound, which would otherwise hold half of the power.
 */
export function designBrownFilter(sampleRate: number): Filter {
  return [
    highpass(BROWN_CORNER_HZ, Math.SQRT1_2, sampleRate),
    createFirstOrderSection({
      pole: convertCornerToRoot(BROWN_CORNER_HZ, sampleRate),
      zero: BROWN_CORRECTION_ZERO,
    }),
  ];
}
