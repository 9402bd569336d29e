import { DEFAULT_SOUND, type Sound } from '../../schemas/sound';
import { getEffectiveVolume, scaleSound } from '../soundVolume';

const RAIN_MIX: Sound = {
  ...DEFAULT_SOUND,
  volume: 0.2,
  ambience: 'rain',
  ambienceVolume: 0.6,
};

describe('getEffectiveVolume', () => {
  it.each<[Partial<Sound>, number]>([
    [{ volume: 0.3 }, 0.3],
    [{ volume: 0, ambience: 'rain', ambienceVolume: 0.5 }, 0.3],
    [{ volume: 0.3, ambience: 'rain', ambienceVolume: 0.5 }, 0.357],
  ])('maps %j to %d', (changes, expected) => {
    expect(getEffectiveVolume({ ...DEFAULT_SOUND, ...changes })).toBeCloseTo(
      expected,
      3,
    );
  });
});

describe('scaleSound', () => {
  it('reaches the requested loudness', () => {
    expect(getEffectiveVolume(scaleSound(RAIN_MIX, 0.1))).toBeCloseTo(0.1);
  });

  it('keeps the balance between the layers', () => {
    const { volume, ambienceVolume } = scaleSound(RAIN_MIX, 0.1);

    expect(ambienceVolume / volume).toBeCloseTo(3);
  });

  it('makes a silent sound audible', () => {
    expect(scaleSound({ ...DEFAULT_SOUND, volume: 0 }, 0.3).volume).toBe(0.3);
  });
});
