import {
  measureSuccessRate,
  simulateReliefTrials,
} from '../../../../dev/testing/simulatedListeners';
import type { ReliefScore } from '../../schemas/relief';
import type { SoundKey } from '../../schemas/sound';
import {
  addReliefTrial,
  orderReliefCandidates,
  rankReliefScores,
  setExclusion,
} from '../relief';

/** Records each `[winner, loser]` trial one millisecond after the previous one. */
function createScores(...trials: [SoundKey, SoundKey][]): ReliefScore[] {
  return trials.reduce<ReliefScore[]>(
    (scores, [winner, loser], index) =>
      addReliefTrial(scores, { winner, loser }, new Date(index)),
    [],
  );
}

function getRankedKeys(scores: ReliefScore[]): SoundKey[] {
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

describe('orderReliefCandidates', () => {
  function getFirstPair(scores: ReliefScore[]): SoundKey[] {
    return orderReliefCandidates(scores).slice(0, 2);
  }

  it('proposes untried sounds first', () => {
    expect(getFirstPair(createScores(['pink', 'brown']))).toEqual([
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

    expect(getFirstPair(scores)).toEqual(['white', 'pink']);
  });

  it('gives the least-tried sound another trial at every third comparison', () => {
    const scores = createScores(
      ['pink', 'brown'],
      ['white', 'notched'],
      ['white', 'narrowband'],
      ['white', 'narrowband'],
      ['pink', 'notched'],
    );

    expect(getFirstPair(scores)).toEqual(['white', 'brown']);
  });

  it('skips an excluded sound', () => {
    expect(getFirstPair(setExclusion([], 'pink', true))).toEqual([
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
