import type { FilterSection } from 'digital-filter/iir/biquad.js';

/** A cascade of second-order sections. An empty cascade passes its input unchanged. */
export type Filter = readonly FilterSection[];

/** Returns |c0 + c1·z⁻¹ + c2·z⁻²|² on the unit circle, as a function of φ = sin²(ω / 2). */
function createPowerResponse(c0: number, c1: number, c2: number) {
  const constant = (c0 + c1 + c2) ** 2;
  const linear = -4 * (c0 * c1 + 4 * c0 * c2 + c1 * c2);
  const quadratic = 16 * c0 * c2;
  return (phi: number) => constant + phi * (linear + phi * quadratic);
}

/**
 * Returns the linear gain of `filter` at each of `frequenciesHz`. The `freqz`
 * of digital-filter also computes phases, which would delay the first sound.
 */
export function calculateMagnitudes(
  filter: Filter,
  frequenciesHz: readonly number[],
  sampleRate: number,
): number[] {
  const responses = filter.map(({ b0, b1, b2, a1, a2 }) => ({
    getNumerator: createPowerResponse(b0, b1, b2),
    getDenominator: createPowerResponse(1, a1, a2),
  }));
  return frequenciesHz.map(frequencyHz => {
    const phi = Math.sin((Math.PI * frequencyHz) / sampleRate) ** 2;
    let powerGain = 1;
    for (const { getNumerator, getDenominator } of responses) {
      powerGain *= getNumerator(phi) / getDenominator(phi);
    }
    // Rounding can make powerGain negative at a zero of the filter.
    return Math.sqrt(Math.abs(powerGain));
  });
}
