import { DEFAULT_SOUND } from '../../schemas/sound';
import { listLayers } from '../layers';
import {
  createSoundscapeSound,
  findMatchingSoundscape,
  SOUNDSCAPES,
} from '../soundscapes';
import { getEffectiveVolume } from '../soundVolume';

it('keeps the notch settings for a return to notched noise', () => {
  const notch = { notchWidthOct: 2, notchBase: 'brown' } as const;

  const sound = createSoundscapeSound(
    SOUNDSCAPES[0]!,
    { ...DEFAULT_SOUND, ...notch },
    0.8,
  );

  expect(sound).toMatchObject(notch);
});

describe.each(SOUNDSCAPES)('the soundscape $id', soundscape => {
  function replaceNoise(volume: number, balance = 0) {
    return createSoundscapeSound(
      soundscape,
      { ...DEFAULT_SOUND, volume, balance },
      0.8,
    );
  }

  it('is as loud as the sound that it replaces', () => {
    expect(getEffectiveVolume(replaceNoise(0.4))).toBeCloseTo(0.4);
  });

  it('is audible after silence', () => {
    expect(getEffectiveVolume(replaceNoise(0))).toBeCloseTo(0.2);
  });

  it('keeps every layer within the cap', () => {
    const volumes = listLayers(replaceNoise(0.8)).map(({ volume }) => volume);

    expect(Math.max(...volumes)).toBe(0.8);
  });

  it('keeps the balance between the ears', () => {
    expect(replaceNoise(0.3, -1).balance).toBe(-1);
  });

  it('is recognized at any level and balance', () => {
    const choice = {
      sound: replaceNoise(0.1, 0.5),
      presetId: soundscape.presetId,
    };

    expect(findMatchingSoundscape(choice)).toBe(soundscape);
  });
});
