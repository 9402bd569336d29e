import type { Profile } from '../schemas/profile';
import { DEFAULT_FREQUENCY_HZ } from './frequency';
import type { EarSelection, Tone, ToneType } from './tone';

/** The pitch that the user set for each ear selection, or null. */
export type Pitches = Record<EarSelection, number | null>;

export interface PitchMatch {
  pitches: Pitches;
  /** The selection that the screen shows. */
  ear: EarSelection;
  toneType: ToneType;
  volume: number;
}

export function getMatchedPitches(profile: Profile): Pitches {
  return {
    both: profile.matchedFreqHz,
    left: profile.leftMatchedFreqHz,
    right: profile.rightMatchedFreqHz,
  };
}

/** A selection without its own pitch follows the shared one, then an ear's, then the default. */
export function getPitchHz(pitches: Pitches, ear: EarSelection): number {
  return (
    pitches[ear] ??
    pitches.both ??
    pitches.left ??
    pitches.right ??
    DEFAULT_FREQUENCY_HZ
  );
}

export function hasEarPitch({ left, right }: Pitches): boolean {
  return left !== null || right !== null;
}

export function hasAnyPitch(pitches: Pitches): boolean {
  return pitches.both !== null || hasEarPitch(pitches);
}

/** Sets the pitch of the selected ear. */
export function setMatchPitch(
  match: PitchMatch,
  frequencyHz: number,
): PitchMatch {
  return { ...match, pitches: { ...match.pitches, [match.ear]: frequencyHz } };
}

export function createMatchTone({
  pitches,
  ear,
  volume,
  toneType,
}: PitchMatch): Tone {
  return {
    toneType,
    frequencyHz: getPitchHz(pitches, ear),
    volume,
    ear,
    isPulsed: false,
  };
}
