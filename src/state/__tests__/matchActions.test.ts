import { FAKE_NOW } from '../../../dev/fakes/FakeClock';
import { createExclusions } from '../../../dev/testing/createExclusions';
import { createTestContext } from '../../../dev/testing/createTestContext';
import type { PitchMatch } from '../../domain/hearing/pitchMatch';
import { DEFAULT_SOUND, type Sound } from '../../domain/schemas/sound';
import { savePitchMatch } from '../matchActions';
import { updateSettings } from '../settingsActions';

const MATCH: PitchMatch = {
  pitches: { both: 8000, left: null, right: null },
  ear: 'both',
  toneType: 'pure',
  volume: 0.2,
};

describe('savePitchMatch', () => {
  it('changes only the pitch of a tuned sound', () => {
    const context = createTestContext({ scenario: 'premium' });
    const sound: Sound = {
      ...DEFAULT_SOUND,
      noiseType: 'notched',
      notchWidthOct: 2,
      ambience: 'rain',
    };
    updateSettings(context, {
      editorSelection: { sound, presetId: null, timerMin: null },
    });

    savePitchMatch(context, MATCH);

    expect(context.store.getState().settings.editorSelection.sound).toEqual({
      ...sound,
      centerHz: 8000,
    });
  });

  it('does not select notched noise when it is excluded', () => {
    const context = createTestContext({
      data: { relief: createExclusions('notched') },
    });

    savePitchMatch(context, MATCH);

    expect(
      context.store.getState().settings.editorSelection.sound.noiseType,
    ).toBe('pink');
  });

  it('retunes a sound that Sleep Mode kept from a deleted preset', () => {
    const context = createTestContext();
    const sound: Sound = { ...DEFAULT_SOUND, noiseType: 'notched' };
    updateSettings(context, {
      sleepSelection: { sound, presetId: 'deleted', timerMin: null },
    });

    savePitchMatch(context, MATCH);

    const { sleepSelection } = context.store.getState().settings;
    expect(sleepSelection.sound.centerHz).toBe(8000);
  });

  it('records the time of the match', () => {
    const context = createTestContext();

    savePitchMatch(context, MATCH);

    expect(context.store.getState().profile.matchedAt).toBe(FAKE_NOW);
  });
});
