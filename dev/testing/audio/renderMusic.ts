import { SoundGraphFactory } from '../../../src/audio/SoundGraphFactory';
import type { EarGains } from '../../../src/domain/hearing/earGains';
import type { Music } from '../../../src/playback/PlaybackState';
import { createSeededRandom } from '../../fakes/createSeededRandom';
import { EQUAL_EAR_GAINS } from './renderGraphs';
import { renderOffline, type RenderOptions } from './renderOffline';
import type { StereoSignal } from './Signal';

type SampleGenerator = (frameIndex: number) => number;

interface MusicRenderOptions extends RenderOptions {
  earGains?: EarGains;
  /** One generator for each channel of the input. */
  channels: SampleGenerator[];
}

/** Generates a full-scale sine far below the default notch: 382 Hz at 48 kHz. */
export function generateSine(frameIndex: number): number {
  return Math.sin(frameIndex / 20);
}

/** Renders `channels` through a music graph. It defaults to one octave at 4 kHz, volume 1. */
export function renderMusic(
  overrides: Partial<Music>,
  { channels, earGains = EQUAL_EAR_GAINS, ...options }: MusicRenderOptions,
): Promise<StereoSignal> {
  const music = { centerHz: 4000, notchWidthOct: 1, volume: 1, ...overrides };
  return renderOffline(options, nodeFactory => {
    const { sampleRate } = nodeFactory;
    const frameCount = Math.ceil(options.durationSec * sampleRate);
    const buffer = nodeFactory.createBuffer(
      channels.length,
      frameCount,
      sampleRate,
    );
    channels.forEach((generateSample, channelIndex) => {
      const samples = buffer.getChannelData(channelIndex);
      samples.set(samples.map((_, frameIndex) => generateSample(frameIndex)));
    });
    const source = nodeFactory.createBufferSource();
    source.buffer = buffer;
    const factory = new SoundGraphFactory(nodeFactory, createSeededRandom(1));
    const graph = factory.createMusicGraph(music, earGains);
    source.connect(graph.input);
    graph.output.connect(nodeFactory.destination);
    source.start(0);
  });
}
