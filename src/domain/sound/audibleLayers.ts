import { shallow } from 'zustand/vanilla/shallow';
import type { Sound } from '../schemas/sound';
import {
  getLayerKey,
  hasSameTimbre,
  listLayers,
  type SoundLayer,
} from './layers';

/** Lists the layers above volume 0. A silent sound lists all of its layers, which is how a master volume plays it. */
export function listAudibleLayers(sound: Sound): SoundLayer[] {
  const layers = listLayers(sound);
  const audibleLayers = layers.filter(({ volume }) => volume > 0);
  return audibleLayers.length > 0 ? audibleLayers : layers;
}

export function hasAudibleLayer(
  sound: Sound,
  kind: SoundLayer['kind'],
): boolean {
  return listAudibleLayers(sound).some(layer => layer.kind === kind);
}

/** Returns whether the sounds can share a name: only the volumes differ, and the same layers are audible. */
export function isSameMix(first: Sound, second: Sound): boolean {
  return (
    hasSameTimbre(first, second) &&
    shallow(
      listAudibleLayers(first).map(getLayerKey),
      listAudibleLayers(second).map(getLayerKey),
    )
  );
}
