import type { EarGains } from '../domain/hearing/earGains';
import type { Tone } from '../domain/hearing/tone';
import { EARS } from '../domain/schemas/calibration';
import type { Sound } from '../domain/schemas/sound';
import { listLayers } from '../domain/sound/layers';
import type { AudioNode, AudioNodeFactory } from '../services/AudioNodeFactory';
import type { RandomSource } from '../utils/random';
import { addEarBalance } from './chains/earBalance';
import { addMusicChain } from './chains/musicChain';
import { addNoiseChain } from './chains/noiseChain';
import { addToneChain } from './chains/toneChain';
import { GraphBuilder } from './GraphBuilder';
import { NoiseLoopCache } from './NoiseLoopCache';
import type {
  FilterGraph,
  NoiseGraph,
  SoundGraph,
  ToneGraph,
} from './SoundGraph';
import { VolumeControl } from './VolumeControl';

function createSoundGraph(
  builder: GraphBuilder,
  output: AudioNode,
): SoundGraph {
  return {
    output,
    start: timeSec => builder.startSources(timeSec),
    stop: (timeSec, onEnded) => builder.stopSources(timeSec, onEnded),
    disconnect: () => builder.disconnectNodes(),
  };
}

/** Builds the app's signal graphs. Create one per audio context: it caches buffers. */
export class SoundGraphFactory {
  private readonly loopCache: NoiseLoopCache;

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    random: RandomSource,
  ) {
    this.loopCache = new NoiseLoopCache(nodeFactory, random);
  }

  createNoiseGraph(sound: Sound, earGains: EarGains): NoiseGraph {
    const builder = new GraphBuilder(this.nodeFactory, this.loopCache);
    const layers = listLayers(sound).map(layer => ({
      ...layer,
      volumeControl: new VolumeControl(builder, layer.volume),
    }));
    const earOutputs = EARS.map(ear => {
      const chain = addNoiseChain(builder, sound, layers, ear);
      return addEarBalance(builder, chain, ear, earGains);
    });
    const output = builder.addGain(earOutputs);
    return {
      ...createSoundGraph(builder, output),
      setLayerVolume: (layerId, volume) =>
        layers
          .find(({ id }) => id === layerId)
          ?.volumeControl.setVolume(volume),
    };
  }

  createToneGraph(tone: Tone, earGains: EarGains): ToneGraph {
    const builder = new GraphBuilder(this.nodeFactory, this.loopCache);
    const volumeControl = new VolumeControl(builder, tone.volume);
    const chain = addToneChain(builder, tone);
    const scaled = volumeControl.addGain(chain.output);
    const output = addEarBalance(builder, scaled, tone.ear, earGains);
    return {
      ...createSoundGraph(builder, output),
      setVolume: volume => volumeControl.setVolume(volume),
      setFrequency: chain.setFrequency,
    };
  }

  createMusicGraph(
    music: Pick<Sound, 'centerHz' | 'notchWidthOct' | 'volume'>,
    earGains: EarGains,
  ): FilterGraph {
    const builder = new GraphBuilder(this.nodeFactory, this.loopCache);
    const volumeControl = new VolumeControl(builder, music.volume);
    const chain = addMusicChain(builder, music, earGains);
    return {
      input: chain.input,
      output: volumeControl.addGain(chain.output),
      setVolume: volume => volumeControl.setVolume(volume),
      disconnect: () => builder.disconnectNodes(),
    };
  }
}
