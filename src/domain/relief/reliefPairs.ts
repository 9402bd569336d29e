import type { AppData } from '../schemas/appData';
import type { SoundChoice, SoundKey } from '../schemas/sound';
import { findSoundChoice, getSoundKey } from '../sound/soundCatalog';
import { SOUNDSCAPES } from '../sound/soundscapes';
import { isSoundExcluded } from './exclusions';
import { chooseQuickReliefSound } from './quickRelief';
import { orderReliefCandidates } from './relief';
import {
  listExcludedSounds,
  listRankedSounds,
  type ReliefData,
} from './scoredSounds';

type ProposalData = ReliefData & Pick<AppData, 'settings'>;

export type ReliefPair = readonly [SoundChoice, SoundChoice];

/** Lists the sounds to propose, in order. Untried soundscapes come last. */
function listCandidates(data: ProposalData): SoundChoice[] {
  const rankedSounds = listRankedSounds(data);
  const soundKeys: SoundKey[] = [
    ...orderReliefCandidates([...rankedSounds, ...listExcludedSounds(data)]),
    ...SOUNDSCAPES.map(getSoundKey),
  ];
  // The first vote replaces what Quick Relief plays, so that sound takes part in it.
  const quickReliefSound = chooseQuickReliefSound(data);
  if (rankedSounds.length === 0 && quickReliefSound) {
    soundKeys.unshift(getSoundKey(quickReliefSound.choice));
  }
  return [...new Set(soundKeys)]
    .flatMap(soundKey => findSoundChoice(data, soundKey) ?? [])
    .filter(choice => !isSoundExcluded(data.relief, choice));
}

/** Returns null with fewer than two candidates. */
export function proposeReliefPair(data: ProposalData): ReliefPair | null {
  const [first, second] = listCandidates(data);
  return first && second ? [first, second] : null;
}

/** A tie changes no score, so the first candidate meets the one that follows `tiedPair`. */
export function proposePairAfterTie(
  data: ProposalData,
  tiedPair: ReliefPair,
): ReliefPair | null {
  const [first, ...others] = listCandidates(data);
  const otherKeys = others.map(getSoundKey);
  const lastTiedIndex = Math.max(
    ...tiedPair.map(choice => otherKeys.indexOf(getSoundKey(choice))),
  );
  const second = others[lastTiedIndex + 1] ?? others[0];
  return first && second ? [first, second] : null;
}
