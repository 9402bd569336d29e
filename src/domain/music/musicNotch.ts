import { EARS } from '../schemas/calibration';
import type { Profile } from '../schemas/profile';
import { getEarCenterHz, getProfileTuning } from '../sound/tuning';

/** The bands that are removed from both channels of the music. */
export interface MusicNotch {
  centerHz: number;
  /** The higher pitch, when the two ears differ. */
  secondCenterHz?: number;
  notchWidthOct: number;
}

export function getMusicNotch(
  profile: Profile,
  notchWidthOct: number,
): MusicNotch {
  const tuning = getProfileTuning(profile);
  const pitchesHz = EARS.map(ear => getEarCenterHz(tuning, ear));
  const centerHz = Math.min(...pitchesHz);
  const secondCenterHz = pitchesHz.find(pitchHz => pitchHz > centerHz);
  return { centerHz, secondCenterHz, notchWidthOct };
}

/** Returns the one or two centers, in ascending order. */
export function listNotchCentersHz({
  centerHz,
  secondCenterHz,
}: MusicNotch): number[] {
  return secondCenterHz === undefined ? [centerHz] : [centerHz, secondCenterHz];
}
