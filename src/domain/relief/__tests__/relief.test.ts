import {
  measureSuccessRate,
  simulateReliefTrials,
} from '../../../../dev/testing/simulatedListeners';
import type { ReliefScore } from '../../schemas/relief';
import type { NoiseType } from '../../schemas/sound';
import {
  addReliefTrial,
  proposeReliefPair,
  rankReliefScores,
  setExclusion,
} from '../relief';

/** Records each `[winner, loser]` trial one millisecond after the previous one. */
function createScores(...trials: [NoiseType, NoiseType][]): ReliefScore[] {
  return trials.reduce<ReliefScore[]>(
    (scores, [winner, loser], index) =>
      addReliefTrial(scores, { winner, loser }, new Date(index)),
    [],
  );
}

function getRankedKeys(scores: ReliefScore[]): NoiseType[] {
  return rankReliefScores(scores).map(({ soundKey }) => soundKey);
}

describe('addReliefTrial', () => {
  it('scores a sound as (wins + 1) / (trials + 2)', () => {
    expect(createScores(['pink', 'brown'], ['pink', 'brown'])).toMatchObject([
      { soundKey: 'pink', wins: 2, trials: 2, score: 0.75 },
      { soundKey: 'brown', wins: 0, trials: 2, score: 0.25 },
    ]);
  });
});

describe('rankReliefScores', () => {
  it('breaks a tie by the most recent use', () => {
    const scores = createScores(
      ['pink', 'brown'],
      ['white', 'notched'],
    ).reverse();

    expect(getRankedKeys(scores)).toEqual([
      'white',
      'pink',
      'notched',
      'brown',
    ]);
  });

  it('omits an excluded sound', () => {
    const scores = setExclusion(createScores(['pink', 'brown']), 'pink', true);

    expect(getRankedKeys(scores)).toEqual(['brown']);
  });
});

describe('proposeReliefPair', () => {
  it('proposes untried sounds first', () => {
    expect(proposeReliefPair(createScores(['pink', 'brown']))).toEqual([
      'white',
      'notched',
    ]);
  });

  it('proposes the top two once every sound is tried', () => {
    const scores = createScores(
      ['pink', 'brown'],
      ['white', 'notched'],
      ['white', 'narrowband'],
    );

    expect(proposeReliefPair(scores)).toEqual(['white', 'pink']);
  });

  it('skips an excluded sound', () => {
    expect(proposeReliefPair(setExclusion([], 'pink', true))).toEqual([
      'brown',
      'white',
    ]);
  });

  it('ranks a simulated listener’s best sound first in at least 78% of runs', () => {
    expect(
      measureSuccessRate(simulateReliefTrials, 3000),
    ).toBeGreaterThanOrEqual(0.78);
  });
});
