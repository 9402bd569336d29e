import { clamp } from '../../utils/math';
import {
  type AmbienceId,
  type BinauralType,
  DEFAULT_SOUND,
  MAX_AMBIENCE_COUNT,
  type NoiseType,
  type Sound,
} from '../schemas/sound';
import {
  getLayerVolume,
  listAmbiences,
  listLayers,
  setAmbiences,
  type SoundLayer,
} from './layers';
import { EQUAL_LOUDNESS_RATIOS, RESTART_VOLUME } from './soundVolume';
import { VOLUME_CAP } from './volume';

const MIN_START_VOLUME = 0.01;

/** The default volume of each layer kind, relative to that of the noise. */
const DEFAULT_VOLUME_RATIOS: Record<SoundLayer['kind'], number> = {
  noise: 1,
  ambience: DEFAULT_SOUND.ambienceVolume / DEFAULT_SOUND.volume,
  binaural: DEFAULT_SOUND.binauralVolume / DEFAULT_SOUND.volume,
};

/** Returns the volume, in whole percent, at which a new layer is audible but no louder than the loudest layer of `sound`. */
function getStartVolume(sound: Sound, kind: SoundLayer['kind']): number {
  const noiseVolume = Math.max(
    ...listLayers(sound).map(
      layer => layer.volume / EQUAL_LOUDNESS_RATIOS[layer.kind],
    ),
  );
  const volume = (noiseVolume || RESTART_VOLUME) * DEFAULT_VOLUME_RATIOS[kind];
  return clamp(Math.round(volume * 100) / 100, MIN_START_VOLUME, VOLUME_CAP);
}

/** Does nothing if `ambience` is on already or the mix is full. */
export function addAmbience(sound: Sound, ambience: AmbienceId): Sound {
  const layers = listAmbiences(sound);
  if (
    layers.length === MAX_AMBIENCE_COUNT ||
    layers.some(layer => layer.ambience === ambience)
  ) {
    return sound;
  }
  const ambienceVolume = getStartVolume(sound, 'ambience');
  return setAmbiences(sound, [...layers, { ambience, ambienceVolume }]);
}

export function removeAmbience(sound: Sound, ambience: AmbienceId): Sound {
  return setAmbiences(
    sound,
    listAmbiences(sound).filter(layer => layer.ambience !== ambience),
  );
}

/** Keeps the volume of beats that are audible already. */
export function setBinaural(sound: Sound, binaural: BinauralType): Sound {
  const binauralVolume =
    getLayerVolume(sound, 'binaural') || getStartVolume(sound, 'binaural');
  return { ...sound, binaural, binauralVolume };
}

/** Keeps the volume of noise that is audible already. */
export function setNoiseType(sound: Sound, noiseType: NoiseType): Sound {
  const volume = sound.volume || getStartVolume(sound, 'noise');
  return { ...sound, noiseType, volume };
}
