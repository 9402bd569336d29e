import { FAKE_NOW } from '../../../../dev/fakes/FakeClock';
import { createScenarioData } from '../../../../dev/scenarios/createScenarioData';
import { createExclusions } from '../../../../dev/testing/createExclusions';
import { NOISE_TYPES } from '../../schemas/sound';
import { chooseQuickReliefSound } from '../quickRelief';
import { addReliefTrial, setExclusion } from '../relief';

const NOW = new Date(FAKE_NOW);
const DATA = createScenarioData('premium', NOW);

describe('chooseQuickReliefSound', () => {
  it('chooses the top-ranked sound at the matched pitch', () => {
    const relief = addReliefTrial(
      [],
      { winner: 'notched', loser: 'pink' },
      NOW,
    );

    expect(
      chooseQuickReliefSound({ ...DATA, relief })?.choice.sound,
    ).toMatchObject({
      noiseType: 'notched',
      centerHz: 6000,
    });
  });

  it('chooses a top-ranked soundscape with its layers', () => {
    const relief = addReliefTrial(
      [],
      { winner: 'preset:soundscape.cabinRain', loser: 'pink' },
      NOW,
    );

    expect(
      chooseQuickReliefSound({ ...DATA, relief })?.choice.sound.ambience,
    ).toBe('rain');
  });

  it('skips a top-ranked preset that has been deleted', () => {
    const relief = addReliefTrial(
      [],
      { winner: 'preset:deleted', loser: 'white' },
      NOW,
    );

    expect(
      chooseQuickReliefSound({ ...DATA, relief })?.choice.sound.noiseType,
    ).toBe('white');
  });

  it('skips a top-ranked preset whose noise is excluded', () => {
    const scores = addReliefTrial(
      [],
      { winner: 'preset:preset-0', loser: 'white' },
      NOW,
    );
    const relief = setExclusion(scores, 'pink', true);

    expect(
      chooseQuickReliefSound({ ...DATA, relief })?.choice.sound.noiseType,
    ).toBe('white');
  });

  it('chooses nothing when every noise is excluded', () => {
    const relief = createExclusions(...NOISE_TYPES);

    expect(chooseQuickReliefSound({ ...DATA, relief })).toBeNull();
  });

  it('chooses the last preset when there is no ranking', () => {
    const settings = { ...DATA.settings, lastPresetId: 'preset-1' };

    expect(
      chooseQuickReliefSound({ ...DATA, relief: [], settings })?.choice
        .presetId,
    ).toBe('preset-1');
  });

  it('chooses pink noise at 30% when there is no ranking and no preset', () => {
    expect(
      chooseQuickReliefSound({ ...DATA, relief: [], presets: [] })?.choice
        .sound,
    ).toMatchObject({ noiseType: 'pink', volume: 0.3 });
  });

  it('does not call a sound without a win the top choice', () => {
    const scores = addReliefTrial([], { winner: 'pink', loser: 'brown' }, NOW);
    const relief = setExclusion(scores, 'pink', true);

    expect(chooseQuickReliefSound({ ...DATA, relief })?.isTopChoice).toBe(
      false,
    );
  });

  it('does not fall back to an excluded sound', () => {
    const relief = setExclusion([], 'pink', true);
    const presets = DATA.presets.filter(
      ({ noiseType }) => noiseType === 'pink',
    );

    expect(
      chooseQuickReliefSound({ ...DATA, relief, presets })?.choice.sound
        .noiseType,
    ).toBe('brown');
  });
});
