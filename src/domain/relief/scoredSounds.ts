import type { AppData } from '../schemas/appData';
import type { ReliefScore } from '../schemas/relief';
import type { SoundChoice } from '../schemas/sound';
import { findSoundChoice } from '../sound/soundCatalog';
import { isSoundExcluded } from './exclusions';
import { rankReliefScores } from './relief';

export type ReliefData = Pick<AppData, 'presets' | 'profile' | 'relief'>;

export interface ScoredSound extends ReliefScore {
  choice: SoundChoice;
}

/** Omits the score of a deleted preset. */
function listScoredSounds(data: ReliefData): ScoredSound[] {
  return data.relief.flatMap(score => {
    const choice = findSoundChoice(data, score.soundKey);
    return choice ? [{ ...score, choice }] : [];
  });
}

/** Ranks the tried sounds that still exist and are not excluded, best first. */
export function listRankedSounds(data: ReliefData): ScoredSound[] {
  return rankReliefScores(listScoredSounds(data)).filter(
    ({ choice }) => !isSoundExcluded(data.relief, choice),
  );
}

/** Lists the sounds that the user has marked as making the tinnitus worse. */
export function listExcludedSounds(data: ReliefData): ScoredSound[] {
  return listScoredSounds(data).filter(({ isExcluded }) => isExcluded);
}
