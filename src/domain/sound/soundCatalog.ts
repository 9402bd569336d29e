import type { AppData } from '../schemas/appData';
import type { Preset } from '../schemas/preset';
import type { Profile } from '../schemas/profile';
import {
  NOISE_TYPES,
  type NoiseType,
  type SoundChoice,
  type SoundKey,
} from '../schemas/sound';
import { getPresetSound } from './presets';
import { SOUNDSCAPES } from './soundscapes';
import { createTunedSound } from './tuning';

type CatalogData = Pick<AppData, 'presets' | 'profile'>;

export function getSoundKey({ sound, presetId }: SoundChoice): SoundKey {
  return presetId === null ? sound.noiseType : `preset:${presetId}`;
}

export function createNoiseChoice(
  noiseType: NoiseType,
  profile: Profile,
): SoundChoice {
  return { sound: createTunedSound(noiseType, profile), presetId: null };
}

export function createPresetChoice(preset: Preset): SoundChoice {
  return { sound: getPresetSound(preset), presetId: preset.id };
}

/** Groups everything that a sound picker can offer. Presets are newest first. */
export function groupSoundChoices({ presets, profile }: CatalogData) {
  return {
    noises: NOISE_TYPES.map(noiseType => createNoiseChoice(noiseType, profile)),
    presets: presets.map(createPresetChoice).reverse(),
    soundscapes: SOUNDSCAPES.map(({ sound, presetId }): SoundChoice => ({
      sound,
      presetId,
    })),
  };
}

/** Returns undefined for a preset that has been deleted. */
export function findSoundChoice(
  { presets, profile }: CatalogData,
  soundKey: SoundKey,
): SoundChoice | undefined {
  // The number of presets is unlimited, so only the matching one is converted.
  const matchingPresets = presets.filter(
    preset => getSoundKey({ sound: preset, presetId: preset.id }) === soundKey,
  );
  return Object.values(groupSoundChoices({ presets: matchingPresets, profile }))
    .flat()
    .find(choice => getSoundKey(choice) === soundKey);
}
