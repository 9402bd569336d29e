import {
  type AmbienceId,
  DEFAULT_SOUND,
  type NoiseType,
  type Sound,
  type SoundChoice,
} from '../schemas/sound';
import { isSameMix } from './audibleLayers';
import { setAmbiences } from './layers';
import {
  getEffectiveVolume,
  RESTART_VOLUME,
  scaleSound,
  scaleWithinLimit,
} from './soundVolume';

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
  {
    id: 'cabinRain',
    scene: 'rain',
    sound: createMix('brown', 0.2, [['rain', 0.48]]),
  },
  {
    id: 'summerNight',
    scene: 'crickets',
    sound: createMix('pink', 0, [
      ['crickets', 0.45],
      ['wind', 0.38],
    ]),
  },
  {
    id: 'forestStream',
    scene: 'stream',
    sound: createMix('pink', 0, [
      ['stream', 0.48],
      ['wind', 0.3],
    ]),
  },
  {
    id: 'blossomGarden',
    scene: 'chimes',
    sound: createMix('pink', 0, [
      ['chimes', 0.41],
      ['stream', 0.4],
      ['wind', 0.3],
    ]),
  },
  {
    id: 'hilltop',
    scene: 'wind',
    sound: createMix('pink', 0.18, [['wind', 0.48]]),
  },
  {
    id: 'lighthouse',
    scene: 'ocean',
    sound: createMix('brown', 0.15, [
      ['ocean', 0.48],
      ['wind', 0.3],
    ]),
  },
  {
    id: 'rainyShore',
    scene: 'rainyShore',
    sound: createMix('pink', 0, [
      ['ocean', 0.43],
      ['rain', 0.41],
    ]),
  },
  {
    id: 'riverAtDusk',
    scene: 'riverAtDusk',
    sound: createMix('brown', 0.16, [
      ['stream', 0.45],
      ['crickets', 0.35],
    ]),
  },
] as const;

/** The ready-made mixes. Each is referred to like a preset, by its `presetId`. */
export const SOUNDSCAPES = SOUNDSCAPE_DEFINITIONS.map(definition => ({
  ...definition,
  presetId: `soundscape.${definition.id}`,
}));
export type Soundscape = (typeof SOUNDSCAPES)[number];

export function findSoundscape(
  presetId: string | null,
): Soundscape | undefined {
  return SOUNDSCAPES.find(soundscape => soundscape.presetId === presetId);
}

/** Returns the soundscape `presetId` while `sound` is the same mix, at any volume, balance and notch. */
export function findMatchingSoundscape({
  sound,
  presetId,
}: SoundChoice): Soundscape | undefined {
  const soundscape = findSoundscape(presetId);
  return soundscape &&
    isSameMix(copyHearingFields(soundscape.sound, sound), sound)
    ? soundscape
    : undefined;
}

/** Returns `soundscape` as loud as `currentSound`, or softer if a layer would exceed `maxVolume`. */
export function createSoundscapeSound(
  soundscape: Soundscape,
  currentSound: Sound,
  maxVolume: number,
): Sound {
  const sound = copyHearingFields(soundscape.sound, currentSound);
  const effectiveVolume = getEffectiveVolume(currentSound) || RESTART_VOLUME;
  return scaleWithinLimit(scaleSound(sound, effectiveVolume), maxVolume);
}

/** The notch and the balance describe the user's ears, not a soundscape. */
function copyHearingFields(target: Sound, source: Sound): Sound {
  return {
    ...target,
    centerHz: source.centerHz,
    leftCenterHz: source.leftCenterHz,
    rightCenterHz: source.rightCenterHz,
    notchWidthOct: source.notchWidthOct,
    notchBase: source.notchBase,
    balance: source.balance,
  };
}
