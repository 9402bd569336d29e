import { createExclusions } from '../../../../dev/testing/createExclusions';
import { DEFAULT_SOUND, type Sound } from '../../schemas/sound';
import { isSoundExcluded } from '../exclusions';

const PINK_WITH_RAIN: Sound = { ...DEFAULT_SOUND, ambience: 'rain' };

describe('an excluded noise type', () => {
  function isExcluded(sound: Sound): boolean {
    return isSoundExcluded(createExclusions('pink'), { sound, presetId: null });
  }

  it('excludes a mix in which it is audible', () => {
    expect(isExcluded(PINK_WITH_RAIN)).toBe(true);
  });

  it('allows a mix in which it is at volume 0', () => {
    expect(isExcluded({ ...PINK_WITH_RAIN, volume: 0 })).toBe(false);
  });

  it('excludes a silent sound, which a master volume makes audible', () => {
    expect(isExcluded({ ...DEFAULT_SOUND, volume: 0 })).toBe(true);
  });
});

describe('an excluded preset', () => {
  const scores = createExclusions('preset:1');

  it('is excluded', () => {
    expect(
      isSoundExcluded(scores, { sound: PINK_WITH_RAIN, presetId: '1' }),
    ).toBe(true);
  });

  it('leaves its plain noise allowed', () => {
    expect(
      isSoundExcluded(scores, { sound: DEFAULT_SOUND, presetId: null }),
    ).toBe(false);
  });
});
