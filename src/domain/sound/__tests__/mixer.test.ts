import { DEFAULT_SOUND, type Sound } from '../../schemas/sound';
import {
  addAmbience,
  removeAmbience,
  setBinaural,
  setNoiseType,
} from '../mixer';

const RAIN_AND_WIND: Sound = {
  ...DEFAULT_SOUND,
  volume: 0,
  ambience: 'rain',
  ambienceVolume: 0.25,
  extraLayers: [{ ambience: 'wind', ambienceVolume: 0.1 }],
};

describe('addAmbience', () => {
  it.each([
    [0, 0.33],
    [0.001, 0.01],
    [0.12, 0.2],
    [0.3, 0.5],
    [1, 0.8],
  ])('over noise at volume %d starts at %d', (volume, expected) => {
    expect(
      addAmbience({ ...DEFAULT_SOUND, volume }, 'rain').ambienceVolume,
    ).toBe(expected);
  });

  it('matches the loudest ambience of a mix', () => {
    expect(addAmbience(RAIN_AND_WIND, 'chimes').extraLayers.at(-1)).toEqual({
      ambience: 'chimes',
      ambienceVolume: 0.25,
    });
  });

  it('ignores a fourth ambience', () => {
    const fullMix = addAmbience(RAIN_AND_WIND, 'chimes');

    expect(addAmbience(fullMix, 'ocean')).toBe(fullMix);
  });

  it('ignores an ambience that is on already', () => {
    expect(addAmbience(RAIN_AND_WIND, 'wind')).toBe(RAIN_AND_WIND);
  });
});

describe('removeAmbience', () => {
  it('moves the next ambience into the first layer, with its volume', () => {
    expect(removeAmbience(RAIN_AND_WIND, 'rain')).toMatchObject({
      ambience: 'wind',
      ambienceVolume: 0.1,
      extraLayers: [],
    });
  });
});

describe('setBinaural', () => {
  it('keeps the volume of audible beats', () => {
    const sound: Sound = {
      ...DEFAULT_SOUND,
      binaural: 'focus',
      binauralVolume: 0.05,
    };

    expect(setBinaural(sound, 'relax').binauralVolume).toBe(0.05);
  });

  it('ignores the volume left by beats that were turned off', () => {
    const sound = { ...DEFAULT_SOUND, volume: 0.1, binauralVolume: 0.8 };

    expect(setBinaural(sound, 'relax').binauralVolume).toBe(0.1);
  });
});

describe('setNoiseType', () => {
  it('keeps the volume of audible noise', () => {
    expect(
      setNoiseType({ ...RAIN_AND_WIND, volume: 0.02 }, 'brown').volume,
    ).toBe(0.02);
  });

  it('raises muted noise to the loudness of the loudest ambience', () => {
    expect(setNoiseType(RAIN_AND_WIND, 'brown').volume).toBe(0.15);
  });
});
