import { DEFAULT_SOUND, type Sound } from '../../schemas/sound';
import { limitSoundVolume } from '../soundVolume';

describe('limitSoundVolume to noise at 30%', () => {
  it.each<[Partial<Sound>, number, number]>([
    [{ volume: 0.2, ambience: 'none', ambienceVolume: 1 }, 0.2, 1],
    [{ volume: 0.6, ambience: 'rain', ambienceVolume: 0.4 }, 0.3, 0.2],
    [{ volume: 0.1, ambience: 'rain', ambienceVolume: 1 }, 0.05, 0.5],
  ])(
    'maps %j to volume %d and ambienceVolume %d',
    (changes, volume, ambienceVolume) => {
      expect(
        limitSoundVolume({ ...DEFAULT_SOUND, ...changes }, DEFAULT_SOUND),
      ).toMatchObject({
        volume: expect.closeTo(volume),
        ambienceVolume: expect.closeTo(ambienceVolume),
      });
    },
  );
});
