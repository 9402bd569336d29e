import type { Ear } from '../../domain/schemas/calibration';
import type { Sound } from '../../domain/schemas/sound';
import { listAmbiences, type SoundLayer } from '../../domain/sound/layers';
import { getEarCenterHz } from '../../domain/sound/tuning';
import type { AudioNode } from '../../services/AudioNodeFactory';
import { designNoiseFilters, getSourceType } from '../filters/noiseFilter';
import type { GraphBuilder } from '../GraphBuilder';
import { addAmbience } from '../layers/ambience';
import { addBinauralTone } from '../layers/binaural';
import { addFilteredNoise } from '../layers/noise';
import type { VolumeControl } from '../VolumeControl';
import { addSoftClipper } from './softClipper';

export interface EarChain {
  /** Stereo, and silent in the other ear. */
  readonly output: AudioNode;
  /** Adds this ear's signal of `layer` to `layerBuilder`, at full volume. */
  addLayerSignal(layerBuilder: GraphBuilder, layer: SoundLayer): AudioNode;
  getLayerInput(layer: SoundLayer): AudioNode;
}

/**
 * Adds the stages that the layers of one ear share.
 *
 *     noise ─────┐
 *     ambiences ─┴─► bass, treble ─► soft clipper ─► notch ─┐
 *     binaural ─────────────────────────────────────────────┴─► ear gain ─► pan
 */
export function addEarChain(
  builder: GraphBuilder,
  sound: Sound,
  ear: Ear,
  earControl: VolumeControl,
): EarChain {
  const spectrum = { ...sound, centerHz: getEarCenterHz(sound, ear) };
  const filters = designNoiseFilters(spectrum, builder.sampleRate);
  const { source, tone, notch } = filters;
  const channel = {
    ear,
    notch: sound.noiseType === 'notched' ? spectrum : null,
  };
  const hasHighPeaks =
    listAmbiences(sound).length > 0 || getSourceType(sound) === 'brown';

  const bus = builder.addMonoBus();
  const shaped = builder.addFilter(bus, tone);
  const limited = hasHighPeaks ? addSoftClipper(builder, shaped) : shaped;
  const earGain = earControl.addGain(builder.addFilter(limited, notch));

  return {
    output: builder.addPanner(earGain, ear === 'left' ? -1 : 1),
    addLayerSignal(layerBuilder, layer) {
      switch (layer.kind) {
        case 'noise':
          return addFilteredNoise(layerBuilder, source, [...tone, ...notch]);
        case 'ambience':
          return addAmbience(layerBuilder, layer.id, channel, filters);
        case 'binaural':
          return addBinauralTone(layerBuilder, layer.binaural, ear);
      }
    },
    getLayerInput: layer => (layer.kind === 'binaural' ? earGain : bus),
  };
}
