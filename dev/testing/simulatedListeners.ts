import { convertPositionToFrequency } from '../../src/domain/hearing/frequency';
import {
  applyMatchAnswer,
  getTonePair,
  type MatchAnswer,
  type PitchEstimate,
  type QuestionState,
  startGuidedMatch,
} from '../../src/domain/hearing/guidedMatch';
import {
  addReliefTrial,
  orderReliefCandidates,
  rankReliefScores,
} from '../../src/domain/relief/relief';
import type { ReliefScore } from '../../src/domain/schemas/relief';
import { NOISE_TYPES, type SoundKey } from '../../src/domain/schemas/sound';
import { calculateMean, createRange } from '../../src/utils/math';
import type { RandomSource } from '../../src/utils/random';
import { createSeededRandom } from '../fakes/createSeededRandom';

const JUDGMENT_NOISE_OCT = 0.25;
const RANDOM_ANSWER_PROBABILITY = 0.1;
const RELIEF_TRIAL_COUNT = 10;

/** Returns the fraction of `runCount` seeded runs in which `simulateRun` succeeds. */
export function measureSuccessRate(
  simulateRun: (random: RandomSource) => boolean,
  runCount: number,
): number {
  const random = createSeededRandom(runCount);
  return calculateMean(
    createRange(runCount).map(() => Number(simulateRun(random))),
  );
}

export function runGuidedMatch(
  chooseAnswer: (state: QuestionState) => MatchAnswer,
): PitchEstimate {
  let state = startGuidedMatch();
  while (state.phase !== 'done') {
    state = applyMatchAnswer(state, chooseAnswer(state));
  }
  return state.estimate;
}

export function chooseCloserTone(
  state: QuestionState,
  pitchHz: number,
): MatchAnswer {
  const { lowerHz, higherHz } = getTonePair(state);
  return pitchHz > Math.sqrt(lowerHz * higherHz) ? 'higher' : 'lower';
}

/** Uses the Box-Muller transform. */
export function sampleStandardNormal(random: RandomSource): number {
  return (
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
  );
}

/** Returns whether an unreliable listener with a random pitch ends within half an octave of it. */
export function simulateGuidedMatch(random: RandomSource): boolean {
  const pitchHz = convertPositionToFrequency(random());
  const { frequencyHz } = runGuidedMatch(state => {
    if (random() < RANDOM_ANSWER_PROBABILITY) {
      return random() < 0.5 ? 'lower' : 'higher';
    }
    return chooseCloserTone(
      state,
      pitchHz * 2 ** (JUDGMENT_NOISE_OCT * sampleStandardNormal(random)),
    );
  });
  return Math.abs(Math.log2(frequencyHz / pitchHz)) <= 0.5;
}

/** Returns whether the best of five sounds, one logit apart in random order, ends up ranked first. */
export function simulateReliefTrials(random: RandomSource): boolean {
  const preferenceOrder: SoundKey[] = NOISE_TYPES.map(noiseType => ({
    noiseType,
    sortKey: random(),
  }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ noiseType }) => noiseType);
  let scores: ReliefScore[] = [];
  for (const trialIndex of createRange(RELIEF_TRIAL_COUNT)) {
    const [first, second] = orderReliefCandidates(scores) as [
      SoundKey,
      SoundKey,
    ];
    const advantageLogit =
      preferenceOrder.indexOf(second) - preferenceOrder.indexOf(first);
    const isFirstChosen = random() < 1 / (1 + Math.exp(-advantageLogit));
    const trial = isFirstChosen
      ? { winner: first, loser: second }
      : { winner: second, loser: first };
    scores = addReliefTrial(scores, trial, new Date(trialIndex));
  }
  return rankReliefScores(scores)[0]?.soundKey === preferenceOrder[0];
}
