import { getBreathingState } from '../breathing';

describe('getBreathingState', () => {
  it.each([
    [0, 1, 'inhale', 4, 'comfort'],
    [3, 1, 'inhale', 1, 'comfort'],
    [4, 1, 'exhale', 6, 'comfort'],
    [30, 4, 'inhale', 4, 'shoulders'],
    [179, 18, 'exhale', 1, 'ending'],
  ])(
    'at %i s is breath %i, %s, with %i s left',
    (elapsedSec, breathNumber, phase, phaseRemainingSec, cueId) => {
      expect(getBreathingState(elapsedSec)).toEqual({
        breathNumber,
        phase,
        phaseRemainingSec,
        cueId,
      });
    },
  );
});
