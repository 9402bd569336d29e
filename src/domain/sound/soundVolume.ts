import { DEFAULT_SOUND, type Sound } from '../schemas/sound';
import { listLayers, mapLayerVolumes, type SoundLayer } from './layers';
import { convertGainToVolume, convertVolumeToGain } from './volume';

/** Each layer kind is as loud as noise when its volume is this many times the noise's. */
export const EQUAL_LOUDNESS_RATIOS: Record<SoundLayer['kind'], number> = {
  noise: 1,
  ambience: DEFAULT_SOUND.ambienceVolume / DEFAULT_SOUND.volume,
  binaural: 1.5,
};

/** Returns the volume at which plain noise is as loud as all layers of `sound` together. */
export function getEffectiveVolume(sound: Sound): number {
  const gains = listLayers(sound).map(({ kind, volume }) =>
    convertVolumeToGain(volume / EQUAL_LOUDNESS_RATIOS[kind]),
  );
  // The layers are uncorrelated, so their powers add.
  return convertGainToVolume(Math.hypot(...gains));
}

/**
 * Scales all layers together to `effectiveVolume`. A silent `sound` gets equally
 * loud layers. A layer's volume can exceed 1, so the result is not for storage.
 */
export function scaleSound(sound: Sound, effectiveVolume: number): Sound {
  const audibleSound =
    getEffectiveVolume(sound) > 0
      ? sound
      : mapLayerVolumes(sound, ({ kind }) => EQUAL_LOUDNESS_RATIOS[kind]);
  const currentVolume = getEffectiveVolume(audibleSound);
  return mapLayerVolumes(
    audibleSound,
    ({ volume }) => (volume / currentVolume) * effectiveVolume,
  );
}

/** The effective volume at which a layer or a soundscape starts when everything else is at volume 0. */
export const RESTART_VOLUME = 0.2;

/** Scales all layers down together until none exceeds `maxVolume`. */
export function scaleWithinLimit(sound: Sound, maxVolume: number): Sound {
  const peakVolume = Math.max(...listLayers(sound).map(({ volume }) => volume));
  return peakVolume > maxVolume
    ? mapLayerVolumes(sound, ({ volume }) => (volume / peakVolume) * maxVolume)
    : sound;
}
