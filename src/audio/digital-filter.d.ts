declare module 'digital-filter/iir/biquad.js' {
  /** H(z) = (b0 + b1·z⁻¹ + b2·z⁻²) / (1 + a1·z⁻¹ + a2·z⁻²) */
  export interface FilterSection {
    b0: number;
    b1: number;
    b2: number;
    a1: number;
    a2: number;
  }

  type BiquadDesigner = (
    frequencyHz: number,
    q: number,
    sampleRate: number,
  ) => FilterSection;

  type ShelfDesigner = (
    frequencyHz: number,
    q: number,
    sampleRate: number,
    gainDb: number,
  ) => FilterSection;

  export const lowpass: BiquadDesigner;
  export const highpass: BiquadDesigner;
  export const bandpass: BiquadDesigner;
  /** Has a peak gain of 0 dB, like a Web Audio band-pass. */
  export const bandpass2: BiquadDesigner;
  export const lowshelf: ShelfDesigner;
  export const highshelf: ShelfDesigner;
}

declare module 'digital-filter/iir/elliptic.js' {
  import type { FilterSection } from 'digital-filter/iir/biquad.js';

  export default function elliptic(
    order: number,
    passEdgesHz: number | [number, number],
    sampleRate: number,
    rippleDb: number,
    attenuationDb: number,
    type: 'lowpass' | 'bandpass' | 'bandstop',
  ): FilterSection[];
}

declare module 'digital-filter/core/filter.js' {
  import type { FilterSection } from 'digital-filter/iir/biquad.js';

  /** Filters `samples` in place and returns them. */
  export default function filter(
    samples: Float32Array,
    params: { coefs: readonly FilterSection[] },
  ): Float32Array;
}
