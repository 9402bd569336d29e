import { DEFAULT_FREQUENCY_HZ } from '../hearing/frequency';
import type { Profile } from '../schemas/profile';

/** The bands that are removed from both channels of the music. */
export interface MusicNotch {
  centerHz: number;
  /** The higher pitch, when the two ears differ. */
  secondCenterHz?: number;
  notchWidthOct: number;
}

/** Uses the default pitch only when neither ear has a matched one. */
export function getMusicNotch(
  { matchedFreqHz, leftMatchedFreqHz, rightMatchedFreqHz }: Profile,
  notchWidthOct: number,
): MusicNotch {
  const pitchesHz = [leftMatchedFreqHz, rightMatchedFreqHz]
    .map(earFreqHz => earFreqHz ?? matchedFreqHz)
    .filter(freqHz => freqHz !== null)
    .sort((first, second) => first - second);
  const [centerHz = DEFAULT_FREQUENCY_HZ, secondCenterHz] = new Set(pitchesHz);
  return { centerHz, secondCenterHz, notchWidthOct };
}

/** Returns the one or two centers, in ascending order. */
export function listNotchCentersHz({
  centerHz,
  secondCenterHz,
}: MusicNotch): number[] {
  return secondCenterHz === undefined ? [centerHz] : [centerHz, secondCenterHz];
}
