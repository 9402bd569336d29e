import freqz from 'digital-filter/core/freqz.js';
import type { FilterSection } from 'digital-filter/iir/biquad.js';

/** A cascade of second-order sections. An empty cascade passes its input unchanged. */
export type Filter = readonly FilterSection[];

/** Returns the linear gain of `filter` at each of `frequenciesHz`. */
export function calculateMagnitudes(
  filter: Filter,
  frequenciesHz: readonly number[],
  sampleRate: number,
): number[] {
  return Array.from(freqz(filter, frequenciesHz, sampleRate).magnitude);
}
