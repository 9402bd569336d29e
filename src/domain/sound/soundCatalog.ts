import type { AppData } from '../schemas/appData';
import { NOISE_TYPES, type SoundChoice, type SoundKey } from '../schemas/sound';
import { getPresetSound } from './presets';
import { SOUNDSCAPES } from './soundscapes';
import { createTunedSound } from './tuning';

export function getSoundKey({ sound, presetId }: SoundChoice): SoundKey {
  return presetId === null ? sound.noiseType : `preset:${presetId}`;
}

/** Lists everything that a sound picker can offer: the plain noises, the presets and the soundscapes. */
export function listSoundChoices({
  presets,
  profile,
}: Pick<AppData, 'presets' | 'profile'>): SoundChoice[] {
  return [
    ...NOISE_TYPES.map(noiseType => ({
      sound: createTunedSound(noiseType, profile),
      presetId: null,
    })),
    ...presets.map(preset => ({
      sound: getPresetSound(preset),
      presetId: preset.id,
    })),
    ...SOUNDSCAPES.map(({ sound, presetId }) => ({ sound, presetId })),
  ];
}

/** Returns undefined for a preset that has been deleted. */
export function findSoundChoice(
  data: Pick<AppData, 'presets' | 'profile'>,
  soundKey: SoundKey,
): SoundChoice | undefined {
  return listSoundChoices(data).find(
    choice => getSoundKey(choice) === soundKey,
  );
}
