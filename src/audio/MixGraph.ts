import type { EarGains } from '../domain/hearing/earGains';
import { type Ear, EARS } from '../domain/schemas/calibration';
import type { Sound } from '../domain/schemas/sound';
import {
  type LayerId,
  listLayers,
  type SoundLayer,
} from '../domain/sound/layers';
import { convertGainToVolume } from '../domain/sound/volume';
import type { AudioNode } from '../services/AudioNodeFactory';
import { addEarChain, type EarChain } from './chains/earChain';
import { GLIDE_TIME_CONSTANT_SEC, type GraphBuilder } from './GraphBuilder';
import type { NoiseGraph } from './SoundGraph';
import { VolumeControl } from './VolumeControl';

/** A glide to volume 0 has fallen by 87 dB after this time. */
const RELEASE_DELAY_SEC = 10 * GLIDE_TIME_CONSTANT_SEC;

interface Channel {
  ear: Ear;
  chain: EarChain;
  earControl: VolumeControl;
}

/** The nodes of one layer, for both ears. */
interface LayerGraph {
  builder: GraphBuilder;
  volumeControl: VolumeControl;
}

/** `balance` scales the gain of the far ear linearly to 0, and leaves the near ear's. */
function getEarVolume(ear: Ear, earGains: EarGains, balance: number): number {
  const balanceGain = Math.min(ear === 'left' ? 1 - balance : 1 + balance, 1);
  return convertGainToVolume(earGains[ear] * balanceGain);
}

/**
 * Noise and its layers. A layer has nodes only while its volume is above 0,
 * and it joins and leaves without interrupting the others.
 */
export class MixGraph implements NoiseGraph {
  readonly output: AudioNode;
  private readonly builder: GraphBuilder;
  private readonly channels: Channel[];
  private readonly layers: SoundLayer[];
  private readonly audibleLayers = new Map<LayerId, LayerGraph>();
  /** The builders of muted layers whose sources have not ended yet. */
  private readonly releasedBuilders = new Set<GraphBuilder>();
  private isStopping = false;

  constructor(
    sound: Sound,
    private readonly earGains: EarGains,
    private readonly createBuilder: () => GraphBuilder,
  ) {
    const builder = createBuilder();
    this.builder = builder;
    this.channels = EARS.map(ear => {
      const volume = getEarVolume(ear, earGains, sound.balance);
      const earControl = new VolumeControl(builder, volume);
      const chain = addEarChain(builder, sound, ear, earControl);
      return { ear, chain, earControl };
    });
    const earOutputs = this.channels.map(({ chain }) => chain.output);
    // The silent source reports the end of the graph, also when every layer is muted.
    this.output = builder.addGain([...earOutputs, builder.addSilentSource()]);

    this.layers = listLayers(sound);
    this.layers
      .filter(({ volume }) => volume > 0)
      .forEach(layer => this.addLayer(layer));
  }

  start(timeSec: number): void {
    this.builder.startSources(timeSec);
    this.listLayerBuilders().forEach(builder => builder.startSources(timeSec));
  }

  stop(timeSec: number, onEnded: () => void): void {
    this.isStopping = true;
    this.builder.stopSources(timeSec, onEnded);
    this.listLayerBuilders().forEach(builder => builder.stopSources(timeSec));
  }

  disconnect(): void {
    this.listLayerBuilders().forEach(builder => builder.disconnectNodes());
    this.builder.disconnectNodes();
  }

  setLayerVolume(layerId: LayerId, volume: number): void {
    if (volume === 0) {
      this.releaseLayer(layerId);
      return;
    }
    const layerGraph =
      this.audibleLayers.get(layerId) ?? this.startSilentLayer(layerId);
    layerGraph?.volumeControl.setVolume(volume);
  }

  setBalance(balance: number): void {
    for (const { ear, earControl } of this.channels) {
      earControl.setVolume(getEarVolume(ear, this.earGains, balance));
    }
  }

  private listLayerBuilders(): GraphBuilder[] {
    return [
      ...Array.from(this.audibleLayers.values(), ({ builder }) => builder),
      ...this.releasedBuilders,
    ];
  }

  private addLayer(layer: SoundLayer): LayerGraph {
    const builder = this.createBuilder();
    const volumeControl = new VolumeControl(builder, layer.volume);
    for (const { chain } of this.channels) {
      volumeControl
        .addGain(chain.addLayerSignal(builder, layer))
        .connect(chain.getLayerInput(layer));
    }
    const layerGraph = { builder, volumeControl };
    this.audibleLayers.set(layer.id, layerGraph);
    return layerGraph;
  }

  /** Returns null when the sound has no such layer, or the graph is stopping. */
  private startSilentLayer(layerId: LayerId): LayerGraph | null {
    const layer = this.layers.find(({ id }) => id === layerId);
    if (!layer || this.isStopping) {
      return null;
    }
    const layerGraph = this.addLayer({ ...layer, volume: 0 });
    layerGraph.builder.startSources(this.builder.getCurrentTimeSec());
    return layerGraph;
  }

  private releaseLayer(layerId: LayerId): void {
    const layerGraph = this.audibleLayers.get(layerId);
    if (!layerGraph) {
      return;
    }
    const { builder, volumeControl } = layerGraph;
    this.audibleLayers.delete(layerId);
    this.releasedBuilders.add(builder);
    volumeControl.setVolume(0);
    builder.stopSources(builder.getCurrentTimeSec() + RELEASE_DELAY_SEC, () => {
      builder.disconnectNodes();
      this.releasedBuilders.delete(builder);
    });
  }
}
