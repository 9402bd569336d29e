import type { Sound } from './schemas/sound';

/** The settings field in which each screen stores its selection. */
export const SELECTION_KEYS = {
  sounds: 'editorSelection',
  sleep: 'sleepSelection',
} as const;
export type SelectionOrigin = keyof typeof SELECTION_KEYS;

export function isSelectionOrigin(origin: string): origin is SelectionOrigin {
  return origin in SELECTION_KEYS;
}

/** Lowers `sound` to `maxVolume`, keeping the balance between its noise and its ambience. */
export function limitSoundVolume(sound: Sound, maxVolume: number): Sound {
  if (sound.volume <= maxVolume) {
    return sound;
  }
  return {
    ...sound,
    volume: maxVolume,
    ambienceVolume: sound.ambienceVolume * (maxVolume / sound.volume),
  };
}
