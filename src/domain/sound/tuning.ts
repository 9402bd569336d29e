import {
  getMatchedPitches,
  getPitchHz,
  hasAnyPitch,
} from '../hearing/pitchMatch';
import { type Ear, EARS } from '../schemas/calibration';
import type { Profile } from '../schemas/profile';
import { DEFAULT_SOUND, type NoiseType, type Sound } from '../schemas/sound';

export type Tuning = Pick<Sound, 'centerHz' | 'leftCenterHz' | 'rightCenterHz'>;

/** Returns whether the pitch affects how `noiseType` sounds. */
export function isTunedNoiseType(noiseType: NoiseType): boolean {
  return noiseType === 'notched' || noiseType === 'narrowband';
}

export function hasMatchedPitch(profile: Profile): boolean {
  return hasAnyPitch(getMatchedPitches(profile));
}

export function getProfileTuning(profile: Profile): Tuning {
  return {
    centerHz: getPitchHz(getMatchedPitches(profile), 'both'),
    leftCenterHz: profile.leftMatchedFreqHz,
    rightCenterHz: profile.rightMatchedFreqHz,
  };
}

export function getEarCenterHz(tuning: Tuning, ear: Ear): number {
  const earCenterHz =
    ear === 'left' ? tuning.leftCenterHz : tuning.rightCenterHz;
  return earCenterHz ?? tuning.centerHz;
}

/** Returns `noiseType` at the user's pitch and the default volume, with no layers. */
export function createTunedSound(
  noiseType: NoiseType,
  profile: Profile,
): Sound {
  return { ...DEFAULT_SOUND, ...getProfileTuning(profile), noiseType };
}

/** Returns whether `sound` is of a tuned type and would sound different with `tuning`. */
export function needsRetuning(sound: Sound, tuning: Tuning): boolean {
  return (
    isTunedNoiseType(sound.noiseType) &&
    EARS.some(ear => getEarCenterHz(sound, ear) !== getEarCenterHz(tuning, ear))
  );
}
