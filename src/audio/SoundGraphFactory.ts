import type { EarGains } from '../domain/hearing/earGains';
import type { Tone } from '../domain/hearing/tone';
import type { MusicNotch } from '../domain/music/musicNotch';
import type { Sound } from '../domain/schemas/sound';
import type { AudioNodeFactory } from '../services/AudioNodeFactory';
import type { RandomSource } from '../utils/random';
import { addEarBalance } from './chains/earBalance';
import { addMusicChain } from './chains/musicChain';
import { addToneChain } from './chains/toneChain';
import { GraphBuilder } from './GraphBuilder';
import { LoopCache } from './LoopCache';
import { MixGraph } from './MixGraph';
import type { FilterGraph, NoiseGraph, ToneGraph } from './SoundGraph';
import { VolumeControl } from './VolumeControl';

/** Builds the app's signal graphs. Create one per audio context: it caches buffers. */
export class SoundGraphFactory {
  private readonly loopCache: LoopCache;

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    random: RandomSource,
  ) {
    this.loopCache = new LoopCache(nodeFactory, random);
  }

  createNoiseGraph(sound: Sound, earGains: EarGains): NoiseGraph {
    return new MixGraph(sound, earGains, () => this.createBuilder());
  }

  createToneGraph(tone: Tone, earGains: EarGains): ToneGraph {
    const builder = this.createBuilder();
    const volumeControl = new VolumeControl(builder, tone.volume);
    const chain = addToneChain(builder, tone);
    const scaled = volumeControl.addGain(chain.output);
    const output = addEarBalance(builder, scaled, tone.ear, earGains);
    return {
      output,
      start: timeSec => builder.startSources(timeSec),
      stop: (timeSec, onEnded) => builder.stopSources(timeSec, onEnded),
      disconnect: () => builder.disconnectNodes(),
      setVolume: volume => volumeControl.setVolume(volume),
      setFrequency: chain.setFrequency,
    };
  }

  createMusicGraph(
    music: MusicNotch & { volume: number },
    earGains: EarGains,
  ): FilterGraph {
    const builder = this.createBuilder();
    const volumeControl = new VolumeControl(builder, music.volume);
    const chain = addMusicChain(builder, music, earGains);
    return {
      input: chain.input,
      output: volumeControl.addGain(chain.output),
      setVolume: volume => volumeControl.setVolume(volume),
      disconnect: () => builder.disconnectNodes(),
    };
  }

  private createBuilder(): GraphBuilder {
    return new GraphBuilder(this.nodeFactory, this.loopCache);
  }
}
