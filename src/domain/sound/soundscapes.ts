import {
  type AmbienceId,
  DEFAULT_SOUND,
  type NoiseType,
  type Sound,
  type SoundChoice,
} from '../schemas/sound';
import { hasSameTimbre, setAmbiences } from './layers';

function createMix(
  noiseType: NoiseType,
  volume: number,
  ambiences: [AmbienceId, number][],
): Sound {
  return setAmbiences(
    { ...DEFAULT_SOUND, noiseType, volume },
    ambiences.map(([ambience, ambienceVolume]) => ({
      ambience,
      ambienceVolume,
    })),
  );
}

const SOUNDSCAPE_DEFINITIONS = [
  ['cabinRain', createMix('brown', 0.2, [['rain', 0.48]])],
  [
    'summerNight',
    createMix('pink', 0, [
      ['crickets', 0.45],
      ['wind', 0.38],
    ]),
  ],
  [
    'forestStream',
    createMix('pink', 0, [
      ['stream', 0.48],
      ['wind', 0.3],
    ]),
  ],
  [
    'lighthouse',
    createMix('brown', 0.15, [
      ['ocean', 0.48],
      ['wind', 0.3],
    ]),
  ],
  [
    'blossomGarden',
    createMix('pink', 0, [
      ['chimes', 0.41],
      ['stream', 0.4],
      ['wind', 0.3],
    ]),
  ],
  ['hilltop', createMix('pink', 0.18, [['wind', 0.48]])],
  [
    'rainyShore',
    createMix('pink', 0, [
      ['ocean', 0.43],
      ['rain', 0.41],
    ]),
  ],
  [
    'riverAtDusk',
    createMix('brown', 0.16, [
      ['stream', 0.45],
      ['crickets', 0.35],
    ]),
  ],
] as const;

/** The ready-made mixes. Each is referred to like a preset, by its `presetId`. */
export const SOUNDSCAPES = SOUNDSCAPE_DEFINITIONS.map(([id, sound]) => ({
  id,
  sound,
  presetId: `soundscape.${id}`,
}));
export type Soundscape = (typeof SOUNDSCAPES)[number];

export function findSoundscape(
  presetId: string | null,
): Soundscape | undefined {
  return SOUNDSCAPES.find(soundscape => soundscape.presetId === presetId);
}

/** Returns the soundscape `presetId` while `sound` differs from it in its volumes at most. */
export function findMatchingSoundscape({
  sound,
  presetId,
}: SoundChoice): Soundscape | undefined {
  const soundscape = findSoundscape(presetId);
  return soundscape && hasSameTimbre(soundscape.sound, sound)
    ? soundscape
    : undefined;
}
