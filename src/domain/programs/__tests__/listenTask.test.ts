import { createScenarioData } from '../../../../dev/scenarios/createScenarioData';
import type { ReliefScore } from '../../schemas/relief';
import { NOISE_TYPES, type NoiseType } from '../../schemas/sound';
import type { ListenTask } from '../curriculum';
import { createTaskSound } from '../listenTask';

const TASK: ListenTask = {
  kind: 'listen',
  noiseType: 'pink',
  durationMin: 10,
  ambience: 'rain',
};
const { profile } = createScenarioData('premium', new Date('2027-01-08'));

function createExclusions(noiseTypes: readonly NoiseType[]): ReliefScore[] {
  return noiseTypes.map(soundKey => ({
    soundKey,
    wins: 0,
    trials: 0,
    score: 0.5,
    lastUsedAt: null,
    isExcluded: true,
  }));
}

describe('createTaskSound', () => {
  it('uses the task’s noise and ambience at the matched pitch', () => {
    expect(createTaskSound(TASK, profile, [])).toMatchObject({
      noiseType: 'pink',
      ambience: 'rain',
      centerHz: 6000,
    });
  });

  it('replaces an excluded noise type', () => {
    expect(
      createTaskSound(TASK, profile, createExclusions(['pink'])),
    ).toMatchObject({ noiseType: 'brown' });
  });

  it('returns null when every noise type is excluded', () => {
    expect(
      createTaskSound(TASK, profile, createExclusions(NOISE_TYPES)),
    ).toBeNull();
  });
});
