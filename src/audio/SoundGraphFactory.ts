import type { EarGains } from '../domain/hearing/earGains';
import type { Tone } from '../domain/hearing/tone';
import { EARS } from '../domain/schemas/calibration';
import type { Sound } from '../domain/schemas/sound';
import type { AudioNode, AudioNodeFactory } from '../services/AudioNodeFactory';
import type { RandomSource } from '../utils/random';
import { addEarBalance } from './chains/earBalance';
import { addMusicChain } from './chains/musicChain';
import { addNoiseChain } from './chains/noiseChain';
import { addToneChain } from './chains/toneChain';
import { GraphBuilder } from './GraphBuilder';
import { NoiseLoopCache } from './NoiseLoopCache';
import type { FilterGraph, SoundGraph, ToneGraph } from './SoundGraph';
import { VolumeControls } from './VolumeControls';

function createSoundGraph(
  builder: GraphBuilder,
  volumeControls: VolumeControls,
  output: AudioNode,
): SoundGraph {
  return {
    output,
    setVolumes: volumes => volumeControls.setVolumes(volumes),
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

  createNoiseGraph(sound: Sound, earGains: EarGains): SoundGraph {
    const builder = new GraphBuilder(this.nodeFactory, this.loopCache);
    const volumeControls = new VolumeControls(builder, sound);
    const earOutputs = EARS.map(ear => {
      const chain = addNoiseChain(builder, volumeControls, sound, ear);
      return addEarBalance(builder, chain, ear, earGains);
    });
    const output = builder.addGain(earOutputs);
    return createSoundGraph(builder, volumeControls, output);
  }

  createToneGraph(tone: Tone, earGains: EarGains): ToneGraph {
    const builder = new GraphBuilder(this.nodeFactory, this.loopCache);
    const volumeControls = new VolumeControls(builder, tone);
    const chain = addToneChain(builder, tone);
    const scaled = volumeControls.addControl(chain.output, 'volume');
    const output = addEarBalance(builder, scaled, tone.ear, earGains);
    return {
      ...createSoundGraph(builder, volumeControls, output),
      setFrequency: chain.setFrequency,
    };
  }

  createMusicGraph(
    music: Pick<Sound, 'centerHz' | 'notchWidthOct' | 'volume'>,
    earGains: EarGains,
  ): FilterGraph {
    const builder = new GraphBuilder(this.nodeFactory, this.loopCache);
    const volumeControls = new VolumeControls(builder, music);
    const chain = addMusicChain(builder, music, earGains);
    return {
      input: chain.input,
      output: volumeControls.addControl(chain.output, 'volume'),
      setVolumes: volumes => volumeControls.setVolumes(volumes),
      disconnect: () => builder.disconnectNodes(),
    };
  }
}
