import { FAKE_NOW } from '../../../dev/fakes/FakeClock';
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
      data: {
        relief: [
          {
            soundKey: 'notched',
            wins: 0,
            trials: 0,
            score: 0.5,
            lastUsedAt: null,
            isExcluded: true,
          },
        ],
      },
    });

    savePitchMatch(context, MATCH);

    expect(
      context.store.getState().settings.editorSelection.sound.noiseType,
    ).toBe('pink');
  });

  it('records the time of the match', () => {
    const context = createTestContext();

    savePitchMatch(context, MATCH);

    expect(context.store.getState().profile.matchedAt).toBe(FAKE_NOW);
  });
});
