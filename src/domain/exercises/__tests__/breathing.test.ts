import { createBreathingSteps } from '../breathing';
import { getCurrentStep, getTotalDurationSec } from '../pacer';

describe('createBreathingSteps', () => {
  it.each([1, 3] as const)('fills %i min', durationMin => {
    expect(getTotalDurationSec(createBreathingSteps(durationMin))).toBe(
      durationMin * 60,
    );
  });

  it.each([
    [0, 1, 'inhale', 4, 'comfort'],
    [3, 1, 'inhale', 1, 'comfort'],
    [4, 1, 'exhale', 6, 'comfort'],
    [30, 4, 'inhale', 4, 'shoulders'],
    [179, 18, 'exhale', 1, 'ending'],
  ])(
    'at %i s is breath %i, %s, with %i s left',
    (elapsedSec, breathNumber, phase, stepRemainingSec, cueId) => {
      expect(getCurrentStep(createBreathingSteps(3), elapsedSec)).toMatchObject(
        { step: { breathNumber, phase, cueId }, stepRemainingSec },
      );
    },
  );
});
