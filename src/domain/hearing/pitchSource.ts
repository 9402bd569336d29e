import type { Profile } from '../schemas/profile';
import { DEFAULT_FREQUENCY_HZ } from './frequency';

/** `saved` is a pitch that a preset kept from before the current match. */
export function getPitchSource(
  centerHz: number,
  { matchedFreqHz, leftMatchedFreqHz, rightMatchedFreqHz }: Profile,
): 'matched' | 'default' | 'saved' {
  if (
    [matchedFreqHz, leftMatchedFreqHz, rightMatchedFreqHz].includes(centerHz)
  ) {
    return 'matched';
  }
  return centerHz === DEFAULT_FREQUENCY_HZ ? 'default' : 'saved';
}
