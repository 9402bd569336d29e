import { clamp } from '../../utils/math';
import { isFrequencyInRange, roundFrequency } from './frequency';
import {
  applyComparison,
  createUniformDistribution,
  getQuantileHz,
  type PitchDistribution,
} from './pitchDistribution';

export const COMPARISON_COUNT = 12;

const MIN_PAIR_INTERVAL_OCT = 1 / 3;
const MAX_PAIR_INTERVAL_OCT = 2;
/** Another octave must be preferred this many times in a row, so a lapse cannot select it. */
const OCTAVE_WIN_COUNT = 3;
const MAX_CONSISTENT_RANGE_OCT = 1;

export interface PitchEstimate {
  frequencyHz: number;
  /** The ends of the 90% credible interval. */
  lowHz: number;
  highHz: number;
  /** The answers left a wide interval, or differed on a repeated comparison. */
  isInconsistent: boolean;
}

interface SearchState {
  phase: 'search';
  distribution: PitchDistribution;
  answerCount: number;
}

interface OctaveCheckState {
  phase: 'octaveCheck';
  estimate: PitchEstimate;
  /** The frequency ratio of the octave under test. */
  ratio: 2 | 0.5;
  winCount: number;
}

export type QuestionState = SearchState | OctaveCheckState;
type GuidedMatchState =
  QuestionState | { phase: 'done'; estimate: PitchEstimate };

interface TonePair {
  lowerHz: number;
  higherHz: number;
}

/** `inaudible` counts as `lower`, because hearing loss affects high pitches first. */
export type MatchAnswer = 'lower' | 'higher' | 'inaudible';

/** With this many unheard pairs, the answers say more about hearing than about the tinnitus. */
const MAX_INAUDIBLE_COUNT = 5;

export function hasTooManyInaudibleAnswers(
  answers: readonly MatchAnswer[],
): boolean {
  return (
    answers.filter(answer => answer === 'inaudible').length >=
    MAX_INAUDIBLE_COUNT
  );
}

export function startGuidedMatch(): GuidedMatchState {
  return {
    phase: 'search',
    distribution: createUniformDistribution(),
    answerCount: 0,
  };
}

/** Returns the two tones to compare next. */
export function getTonePair(state: QuestionState): TonePair {
  if (state.phase === 'octaveCheck') {
    const { frequencyHz } = state.estimate;
    const octaveHz = frequencyHz * state.ratio;
    return {
      lowerHz: Math.min(frequencyHz, octaveHz),
      higherHz: Math.max(frequencyHz, octaveHz),
    };
  }
  // The pair surrounds the median and narrows with the distribution.
  const { distribution } = state;
  const medianHz = getQuantileHz(distribution, 0.5);
  const interquartileOct = Math.log2(
    getQuantileHz(distribution, 0.75) / getQuantileHz(distribution, 0.25),
  );
  const halfRatio =
    2 **
    (clamp(interquartileOct, MIN_PAIR_INTERVAL_OCT, MAX_PAIR_INTERVAL_OCT) / 2);
  return {
    lowerHz: roundFrequency(medianHz / halfRatio),
    higherHz: roundFrequency(medianHz * halfRatio),
  };
}

export function applyMatchAnswer(
  state: QuestionState,
  answer: MatchAnswer,
): GuidedMatchState {
  const { lowerHz, higherHz } = getTonePair(state);
  const [chosenHz, rejectedHz] =
    answer === 'higher' ? [higherHz, lowerHz] : [lowerHz, higherHz];
  return state.phase === 'search'
    ? advanceSearch(state, chosenHz, rejectedHz)
    : advanceOctaveCheck(state, chosenHz);
}

/** Returns the state after `answers`. */
export function evaluateAnswers(
  answers: readonly MatchAnswer[],
): GuidedMatchState {
  return answers.reduce(
    (state, answer) =>
      state.phase === 'done' ? state : applyMatchAnswer(state, answer),
    startGuidedMatch(),
  );
}

function advanceSearch(
  state: SearchState,
  chosenHz: number,
  rejectedHz: number,
): GuidedMatchState {
  const distribution = applyComparison(
    state.distribution,
    chosenHz,
    rejectedHz,
  );
  const answerCount = state.answerCount + 1;
  if (answerCount < COMPARISON_COUNT) {
    return { phase: 'search', distribution, answerCount };
  }
  const estimate = estimatePitch(distribution);
  return isFrequencyInRange(estimate.frequencyHz * 2)
    ? { phase: 'octaveCheck', estimate, ratio: 2, winCount: 0 }
    : startLowerOctaveCheck(estimate);
}

function estimatePitch(distribution: PitchDistribution): PitchEstimate {
  const lowHz = roundFrequency(getQuantileHz(distribution, 0.05));
  const highHz = roundFrequency(getQuantileHz(distribution, 0.95));
  return {
    frequencyHz: roundFrequency(getQuantileHz(distribution, 0.5)),
    lowHz,
    highHz,
    isInconsistent: Math.log2(highHz / lowHz) > MAX_CONSISTENT_RANGE_OCT,
  };
}

function startLowerOctaveCheck(estimate: PitchEstimate): GuidedMatchState {
  return isFrequencyInRange(estimate.frequencyHz / 2)
    ? { phase: 'octaveCheck', estimate, ratio: 0.5, winCount: 0 }
    : { phase: 'done', estimate };
}

function advanceOctaveCheck(
  state: OctaveCheckState,
  chosenHz: number,
): GuidedMatchState {
  const { estimate, ratio } = state;
  if (chosenHz === estimate.frequencyHz) {
    const keptEstimate = {
      ...estimate,
      isInconsistent: estimate.isInconsistent || state.winCount > 0,
    };
    return ratio === 2
      ? startLowerOctaveCheck(keptEstimate)
      : { phase: 'done', estimate: keptEstimate };
  }
  const winCount = state.winCount + 1;
  if (winCount < OCTAVE_WIN_COUNT) {
    return { ...state, winCount };
  }
  return {
    phase: 'done',
    estimate: {
      ...estimate,
      frequencyHz: roundFrequency(chosenHz),
      lowHz: roundFrequency(estimate.lowHz * ratio),
      highHz: roundFrequency(estimate.highHz * ratio),
    },
  };
}
