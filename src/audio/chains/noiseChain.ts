import type { Ear } from '../../domain/schemas/calibration';
import type { AmbienceId, Sound } from '../../domain/schemas/sound';
import type { SoundLayer } from '../../domain/sound/layers';
import { getEarCenterHz } from '../../domain/sound/tuning';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { Filter } from '../filters/Filter';
import { calculateNoiseLoudnessGain } from '../filters/loudness';
import { designNoiseFilters } from '../filters/noiseFilter';
import type { GraphBuilder } from '../GraphBuilder';
import { addBinauralTone } from '../layers/binaural';
import { addFilteredNoise, addWhiteNoise } from '../layers/noise';
import { addOcean } from '../layers/ocean';
import { addRain } from '../layers/rain';
import type { VolumeControl } from '../VolumeControl';

const AMBIENCE_LAYERS: Partial<Record<AmbienceId, typeof addRain>> = {
  rain: addRain,
  ocean: addOcean,
};
const CLAMP_CURVE = [-1, 1];

/** Notched noise stays white here, because its filter follows the ambience mix. */
function addMaskingNoise(
  builder: GraphBuilder,
  { noiseType }: Sound,
  filter: Filter,
): AudioNode {
  if (noiseType === 'notched') {
    const gain = calculateNoiseLoudnessGain(filter, builder.sampleRate);
    return addWhiteNoise(builder, gain);
  }
  const noise = addFilteredNoise(builder, filter);
  return noiseType === 'brown'
    ? builder.addWaveShaper(noise, CLAMP_CURVE)
    : noise;
}

type ControlledLayer = SoundLayer & { volumeControl: VolumeControl };

/**
 * Adds the mono signal of one ear. Each layer has its own volume.
 *
 *     noise ────► volume ─┐
 *     ambience ─► volume ─┴─► notch, if notched ─┐
 *     binaural ─► volume ────────────────────────┴─► output
 */
export function addNoiseChain(
  builder: GraphBuilder,
  sound: Sound,
  layers: readonly ControlledLayer[],
  ear: Ear,
): AudioNode {
  const { source, notch } = designNoiseFilters(
    { ...sound, centerHz: getEarCenterHz(sound, ear) },
    builder.sampleRate,
  );
  const filter = [...source, ...notch];

  function addSignal(layer: SoundLayer): AudioNode {
    switch (layer.kind) {
      case 'noise':
        return addMaskingNoise(builder, sound, filter);
      case 'ambience':
        return (AMBIENCE_LAYERS[layer.id] ?? addRain)(builder);
      case 'binaural':
        return addBinauralTone(builder, layer.binaural, ear);
    }
  }

  function addLayer(layer: ControlledLayer): AudioNode {
    return layer.volumeControl.addGain(addSignal(layer));
  }

  const mix = builder.addSum(
    layers.filter(({ kind }) => kind !== 'binaural').map(addLayer),
  );
  return builder.addSum([
    sound.noiseType === 'notched' ? builder.addFilter(mix, filter) : mix,
    ...layers.filter(({ kind }) => kind === 'binaural').map(addLayer),
  ]);
}
