import { shallow } from 'zustand/vanilla/shallow';
import {
  type AmbienceId,
  type AmbienceLayer,
  type BinauralType,
  type Sound,
  soundSchema,
} from '../schemas/sound';

/** A sound has at most one layer with each id. */
export type LayerId = SoundLayer['id'];

export type SoundLayer = { volume: number } & (
  | { kind: 'noise'; id: 'noise' }
  | { kind: 'ambience'; id: AmbienceId }
  | {
      kind: 'binaural';
      id: 'binaural';
      binaural: Exclude<BinauralType, 'none'>;
    }
);

/** Lists each ambience that is on, once. */
export function listAmbiences({
  ambience,
  ambienceVolume,
  extraLayers,
}: Sound): AmbienceLayer[] {
  const layers =
    ambience === 'none'
      ? extraLayers
      : [{ ambience, ambienceVolume }, ...extraLayers];
  return layers.filter(
    layer => layer === layers.find(other => other.ambience === layer.ambience),
  );
}

/** Replaces the ambiences of `sound`. `layers` holds at most `MAX_AMBIENCE_COUNT`. */
export function setAmbiences(
  sound: Sound,
  layers: readonly AmbienceLayer[],
): Sound {
  const [firstLayer, ...extraLayers] = layers;
  return { ...sound, ambience: 'none', ...firstLayer, extraLayers };
}

/** Lists the layers that are on, including those at volume 0. Only this file maps layers to the fields of `Sound`. */
export function listLayers(sound: Sound): SoundLayer[] {
  const { volume, binaural, binauralVolume } = sound;
  const layers: SoundLayer[] = [{ kind: 'noise', id: 'noise', volume }];
  for (const { ambience, ambienceVolume } of listAmbiences(sound)) {
    layers.push({ kind: 'ambience', id: ambience, volume: ambienceVolume });
  }
  if (binaural !== 'none') {
    layers.push({
      kind: 'binaural',
      id: 'binaural',
      binaural,
      volume: binauralVolume,
    });
  }
  return layers;
}

/** Returns 0 for a layer that is off. */
export function getLayerVolume(sound: Sound, layerId: LayerId): number {
  return listLayers(sound).find(({ id }) => id === layerId)?.volume ?? 0;
}

export function setLayerVolume(
  sound: Sound,
  layerId: LayerId,
  volume: number,
): Sound {
  switch (layerId) {
    case 'noise':
      return { ...sound, volume };
    case 'binaural':
      return { ...sound, binauralVolume: volume };
    default:
      return setAmbiences(
        sound,
        listAmbiences(sound).map(layer =>
          layer.ambience === layerId
            ? { ...layer, ambienceVolume: volume }
            : layer,
        ),
      );
  }
}

export function mapLayerVolumes(
  sound: Sound,
  getVolume: (layer: SoundLayer) => number,
): Sound {
  return listLayers(sound).reduce(
    (result, layer) => setLayerVolume(result, layer.id, getVolume(layer)),
    sound,
  );
}

/** Identifies what a layer plays, whatever its volume. */
export function getLayerKey(layer: SoundLayer): string {
  return layer.kind === 'binaural' ? `binaural.${layer.binaural}` : layer.id;
}

const SPECTRUM_FIELDS = soundSchema
  .omit({
    volume: true,
    ambience: true,
    ambienceVolume: true,
    extraLayers: true,
    binaural: true,
    binauralVolume: true,
  })
  .keyof().options;

/** Returns whether the sounds differ in the volumes of their layers at most. */
export function hasSameTimbre(first: Sound, second: Sound): boolean {
  return (
    SPECTRUM_FIELDS.every(field => first[field] === second[field]) &&
    shallow(
      listLayers(first).map(getLayerKey),
      listLayers(second).map(getLayerKey),
    )
  );
}

export function isSameSound(first: Sound, second: Sound): boolean {
  return (
    hasSameTimbre(first, second) &&
    listLayers(first).every(
      ({ id, volume }) => volume === getLayerVolume(second, id),
    )
  );
}

/** Returns null when no ambience is audible. The first one wins a tie. */
export function findLoudestAmbience(sound: Sound): AmbienceId | null {
  const [loudestLayer] = listAmbiences(sound)
    .filter(({ ambienceVolume }) => ambienceVolume > 0)
    .sort((first, second) => second.ambienceVolume - first.ambienceVolume);
  return loudestLayer?.ambience ?? null;
}
