import { calculateSum } from '../../utils/math';
import type { ReliefScore } from '../schemas/relief';
import type { NoiseType, SoundKey } from '../schemas/sound';

/** Untried sounds are proposed in this order, the ones that need no pitch match first. */
const PROPOSAL_ORDER: NoiseType[] = [
  'pink',
  'brown',
  'white',
  'notched',
  'narrowband',
];
const MIN_RELIABLE_TRIAL_COUNT = 3;
/** One in this many comparisons gives a lower-ranked sound another trial. */
const EXPLORATION_INTERVAL = 3;

function calculateReliefScore(winCount: number, trialCount: number): number {
  return (winCount + 1) / (trialCount + 2);
}

function getReliefScore(
  scores: readonly ReliefScore[],
  soundKey: SoundKey,
): ReliefScore {
  const untriedScore = {
    soundKey,
    wins: 0,
    trials: 0,
    score: calculateReliefScore(0, 0),
    lastUsedAt: null,
    isExcluded: false,
  };
  return scores.find(score => score.soundKey === soundKey) ?? untriedScore;
}

/** Puts `newScore` first, where it wins a complete tie in the ranking. */
function replaceReliefScore(
  scores: readonly ReliefScore[],
  newScore: ReliefScore,
): ReliefScore[] {
  return [
    newScore,
    ...scores.filter(score => score.soundKey !== newScore.soundKey),
  ];
}

function getLastUseMs({ lastUsedAt }: ReliefScore): number {
  return lastUsedAt === null ? 0 : Date.parse(lastUsedAt);
}

/** Ranks the tried sounds that are not excluded, best first. The most recent use breaks ties. */
export function rankReliefScores<Score extends ReliefScore>(
  scores: readonly Score[],
): Score[] {
  return scores
    .filter(({ trials, isExcluded }) => trials > 0 && !isExcluded)
    .sort(
      (first, second) =>
        second.score - first.score ||
        getLastUseMs(second) - getLastUseMs(first),
    );
}

export function isEarlyRank({ trials }: ReliefScore): boolean {
  return trials < MIN_RELIABLE_TRIAL_COUNT;
}

/** Returns the noise types that the user has not excluded. */
export function getEligibleNoiseTypes(
  scores: readonly ReliefScore[],
): NoiseType[] {
  return PROPOSAL_ORDER.filter(
    noiseType => !getReliefScore(scores, noiseType).isExcluded,
  );
}

/**
 * Orders the sounds so that the first two are the next comparison: the untried
 * noises, then the ranking. Once all are tried, the least-tried sound below the
 * top two takes the second position at every `EXPLORATION_INTERVAL`.
 */
export function orderReliefCandidates(
  scores: readonly ReliefScore[],
): SoundKey[] {
  const untriedTypes = getEligibleNoiseTypes(scores).filter(
    noiseType => getReliefScore(scores, noiseType).trials === 0,
  );
  const ranking = rankReliefScores(scores);
  const rankedKeys = ranking.map(({ soundKey }) => soundKey);
  const voteCount = calculateSum(ranking.map(({ wins }) => wins));
  const [leastTriedScore] = ranking
    .slice(2)
    .sort((first, second) => first.trials - second.trials);
  if (
    leastTriedScore &&
    untriedTypes.length === 0 &&
    voteCount % EXPLORATION_INTERVAL === EXPLORATION_INTERVAL - 1
  ) {
    rankedKeys.splice(1, 0, leastTriedScore.soundKey);
  }
  return [...new Set([...untriedTypes, ...rankedKeys])];
}

function addResult(
  scores: readonly ReliefScore[],
  soundKey: SoundKey,
  result: 'win' | 'loss',
  now: Date,
): ReliefScore[] {
  const previousScore = getReliefScore(scores, soundKey);
  const wins = previousScore.wins + (result === 'win' ? 1 : 0);
  const trials = previousScore.trials + 1;
  return replaceReliefScore(scores, {
    ...previousScore,
    wins,
    trials,
    score: calculateReliefScore(wins, trials),
    lastUsedAt: now.toISOString(),
  });
}

export interface ReliefTrial {
  winner: SoundKey;
  loser: SoundKey;
}

export function addReliefTrial(
  scores: readonly ReliefScore[],
  { winner, loser }: ReliefTrial,
  now: Date,
): ReliefScore[] {
  const scoresAfterLoss = addResult(scores, loser, 'loss', now);
  return addResult(scoresAfterLoss, winner, 'win', now);
}

export function setExclusion(
  scores: readonly ReliefScore[],
  soundKey: SoundKey,
  isExcluded: boolean,
): ReliefScore[] {
  return replaceReliefScore(scores, {
    ...getReliefScore(scores, soundKey),
    isExcluded,
  });
}
