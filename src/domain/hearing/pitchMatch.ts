import type { Profile } from '../schemas/profile';
import { DEFAULT_FREQUENCY_HZ } from './frequency';
import type { EarSelection } from './tone';

/** The pitch of each ear selection. An ear without its own follows `both`. */
type Pitches = Record<EarSelection, number | null>;

export interface PitchMatch {
  pitches: Pitches;
  /** The selection at the time of saving. */
  ear: EarSelection;
  volume: number;
}

export function getMatchedPitches(profile: Profile): Pitches {
  return {
    both: profile.matchedFreqHz,
    left: profile.leftMatchedFreqHz,
    right: profile.rightMatchedFreqHz,
  };
}

export function getPitchHz(pitches: Pitches, ear: EarSelection): number {
  return pitches[ear] ?? pitches.both ?? DEFAULT_FREQUENCY_HZ;
}

/** A match for both ears replaces the per-ear pitches. A match for one ear keeps the other's. */
export function applyPitchMatch(
  profile: Profile,
  { pitches, ear, volume }: PitchMatch,
): Profile {
  const pitchHz = getPitchHz(pitches, ear);
  const { left, right }: Pitches = { ...pitches, [ear]: pitchHz };
  return {
    ...profile,
    // An ear without its own pitch still needs the earlier match for both.
    matchedFreqHz:
      left !== null && right !== null ? pitchHz : (pitches.both ?? pitchHz),
    leftMatchedFreqHz: ear === 'both' ? null : left,
    rightMatchedFreqHz: ear === 'both' ? null : right,
    matchedLevel: volume,
  };
}
