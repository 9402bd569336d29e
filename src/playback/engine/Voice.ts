import { shallow } from 'zustand/vanilla/shallow';
import type { SoundGraph } from '../../audio/SoundGraph';
import type { SoundGraphFactory } from '../../audio/SoundGraphFactory';
import type { EarGains } from '../../domain/hearing/earGains';
import type { Tone } from '../../domain/hearing/tone';
import type { Sound } from '../../domain/schemas/sound';
import { hasSameTimbre, listLayers } from '../../domain/sound/layers';
import type { SynthesizedSource } from '../PlaybackState';
import { getOutputSound } from '../sourceVolume';

/** A graph, and the changes that it can follow without being rebuilt. */
export interface Voice {
  readonly graph: SoundGraph;
  /** Returns false, and changes nothing, when `source` needs a new graph. */
  tryUpdate(source: SynthesizedSource, earGains: EarGains): boolean;
}

function createNoiseVoice(
  graphFactory: SoundGraphFactory,
  initialSound: Sound,
  initialEarGains: EarGains,
): Voice {
  const graph = graphFactory.createNoiseGraph(initialSound, initialEarGains);
  return {
    graph,
    tryUpdate(source, earGains) {
      if (
        source.kind !== 'noise' ||
        !shallow(earGains, initialEarGains) ||
        !hasSameTimbre(source.sound, {
          ...initialSound,
          balance: source.sound.balance,
        })
      ) {
        return false;
      }
      for (const { id, volume } of listLayers(getOutputSound(source))) {
        graph.setLayerVolume(id, volume);
      }
      graph.setBalance(source.sound.balance);
      return true;
    },
  };
}

function createToneVoice(
  graphFactory: SoundGraphFactory,
  initialTone: Tone,
  initialEarGains: EarGains,
): Voice {
  const graph = graphFactory.createToneGraph(initialTone, initialEarGains);
  return {
    graph,
    tryUpdate(source, earGains) {
      if (source.kind !== 'tone' || !shallow(earGains, initialEarGains)) {
        return false;
      }
      const { volume, frequencyHz } = source.tone;
      const changes = graph.setFrequency ? { volume, frequencyHz } : { volume };
      if (!shallow(source.tone, { ...initialTone, ...changes })) {
        return false;
      }
      graph.setVolume(volume);
      graph.setFrequency?.(frequencyHz);
      return true;
    },
  };
}

export function createVoice(
  graphFactory: SoundGraphFactory,
  source: SynthesizedSource,
  earGains: EarGains,
): Voice {
  return source.kind === 'noise'
    ? createNoiseVoice(graphFactory, getOutputSound(source), earGains)
    : createToneVoice(graphFactory, source.tone, earGains);
}
