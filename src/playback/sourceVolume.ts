import type { Sound } from '../domain/schemas/sound';
import {
  type LayerId,
  listLayers,
  mapLayerVolumes,
} from '../domain/sound/layers';
import { getEffectiveVolume, scaleSound } from '../domain/sound/soundVolume';
import type {
  NoiseSource,
  PlaybackRequest,
  PlaybackSource,
} from './PlaybackState';

/** Returns the sound with the layer volumes that are rendered. */
export function getOutputSound({ sound, masterVolume }: NoiseSource): Sound {
  return masterVolume === null ? sound : scaleSound(sound, masterVolume);
}

/** Maps each volume that a slider of `source` shows. `layerId` is null for a volume of the whole source. */
function mapSourceVolumes(
  source: PlaybackSource,
  getVolume: (volume: number, layerId: LayerId | null) => number,
): PlaybackSource {
  switch (source.kind) {
    case 'noise':
      return source.masterVolume === null
        ? {
            ...source,
            sound: mapLayerVolumes(source.sound, ({ volume, id }) =>
              getVolume(volume, id),
            ),
          }
        : { ...source, masterVolume: getVolume(source.masterVolume, null) };
    case 'tone':
      return {
        ...source,
        tone: { ...source.tone, volume: getVolume(source.tone.volume, null) },
      };
    case 'music':
      return {
        ...source,
        music: {
          ...source.music,
          volume: getVolume(source.music.volume, null),
        },
      };
  }
}

/** Sets the volume of the whole source, or of the layer `layerId` if each layer has its own. */
export function setSourceVolume(
  source: PlaybackSource,
  layerId: LayerId,
  newVolume: number,
): PlaybackSource {
  return mapSourceVolumes(source, (volume, id) =>
    id === null || id === layerId ? newVolume : volume,
  );
}

function listSourceVolumes(source: PlaybackSource): number[] {
  switch (source.kind) {
    case 'noise':
      return source.masterVolume === null
        ? listLayers(source.sound).map(({ volume }) => volume)
        : [source.masterVolume];
    case 'tone':
      return [source.tone.volume];
    case 'music':
      return [source.music.volume];
  }
}

/** Returns `request` itself when no volume exceeds `maxVolume`. */
export function capVolumes(
  request: PlaybackRequest,
  maxVolume: number,
): PlaybackRequest {
  const { source } = request;
  return listSourceVolumes(source).some(volume => volume > maxVolume)
    ? {
        ...request,
        source: mapSourceVolumes(source, volume => Math.min(volume, maxVolume)),
      }
    : request;
}

/** Rounding can make equally loud sounds differ by less than this. */
const VOLUME_TOLERANCE = 1e-9;

export function isLouderNoise(
  source: PlaybackSource,
  referenceSource: PlaybackSource,
): boolean {
  return (
    source.kind === 'noise' &&
    referenceSource.kind === 'noise' &&
    getEffectiveVolume(getOutputSound(source)) >
      getEffectiveVolume(getOutputSound(referenceSource)) + VOLUME_TOLERANCE
  );
}
