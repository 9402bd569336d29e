import { DEFAULT_SOUND, type Sound } from '../schemas/sound';

/** Ambience is as loud as noise when their volumes have this ratio. */
const AMBIENCE_VOLUME_RATIO =
  DEFAULT_SOUND.ambienceVolume / DEFAULT_SOUND.volume;

/** Returns the noise volume that matches the loudest audible layer of `sound`. */
export function getEffectiveVolume({
  volume,
  ambience,
  ambienceVolume,
}: Sound): number {
  return ambience === 'none'
    ? volume
    : Math.max(volume, ambienceVolume / AMBIENCE_VOLUME_RATIO);
}

/** Lowers `sound` to the level of `referenceSound`, keeping the balance between its layers. */
export function limitSoundVolume(sound: Sound, referenceSound: Sound): Sound {
  const maxVolume = getEffectiveVolume(referenceSound);
  const volume = getEffectiveVolume(sound);
  if (volume <= maxVolume) {
    return sound;
  }
  return {
    ...sound,
    volume: (sound.volume / volume) * maxVolume,
    ambienceVolume: (sound.ambienceVolume / volume) * maxVolume,
  };
}

/** Returns an ambience volume that is no louder than `sound` is now. */
export function limitAmbienceVolume(sound: Sound): number {
  return sound.ambience === 'none'
    ? Math.min(sound.ambienceVolume, sound.volume * AMBIENCE_VOLUME_RATIO)
    : sound.ambienceVolume;
}
