import { createScenarioData } from '../../../../dev/scenarios/createScenarioData';
import { applyPitchMatch } from '../pitchMatch';

const { profile } = createScenarioData('free', new Date(0));

describe('applyPitchMatch for 7000 Hz on the right, after 3000 Hz for both', () => {
  it.each([
    [null, 3000],
    [8000, 7000],
  ])('with a left pitch of %s sets matchedFreqHz to %i', (left, expectedHz) => {
    const pitches = { both: 3000, left, right: 7000 };

    expect(
      applyPitchMatch(profile, { pitches, ear: 'right', volume: 0.2 })
        .matchedFreqHz,
    ).toBe(expectedHz);
  });
});
