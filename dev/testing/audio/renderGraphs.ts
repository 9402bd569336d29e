import type {
  NoiseGraph,
  SoundGraph,
  ToneGraph,
} from '../../../src/audio/SoundGraph';
import { SoundGraphFactory } from '../../../src/audio/SoundGraphFactory';
import type { EarGains } from '../../../src/domain/hearing/earGains';
import type { Tone } from '../../../src/domain/hearing/tone';
import { DEFAULT_SOUND, type Sound } from '../../../src/domain/schemas/sound';
import { createSeededRandom } from '../../fakes/createSeededRandom';
import {
  type ActionScheduler,
  renderOffline,
  type RenderOptions,
} from './renderOffline';
import type { StereoSignal } from './Signal';

interface GraphRenderOptions<Graph> extends RenderOptions {
  earGains?: EarGains;
  startTimeSec?: number;
  /** Called after `start`, to schedule changes to the graph. */
  controlGraph?: (graph: Graph, scheduleAction: ActionScheduler) => void;
}

export const STANDARD_SAMPLE_RATES = [44_100, 48_000];

export const EQUAL_EAR_GAINS: EarGains = { left: 1, right: 1 };

export const FULL_VOLUME_SOUND: Sound = {
  ...DEFAULT_SOUND,
  volume: 1,
  ambienceVolume: 1,
  binauralVolume: 1,
};

const DEFAULT_TONE: Tone = {
  toneType: 'pure',
  frequencyHz: 1000,
  volume: 1,
  ear: 'both',
  isPulsed: false,
};

function renderGraph<Graph extends SoundGraph>(
  options: GraphRenderOptions<Graph>,
  createGraph: (factory: SoundGraphFactory, earGains: EarGains) => Graph,
): Promise<StereoSignal> {
  const {
    earGains = EQUAL_EAR_GAINS,
    startTimeSec = 0,
    controlGraph,
  } = options;
  return renderOffline(options, (nodeFactory, scheduleAction) => {
    const factory = new SoundGraphFactory(nodeFactory, createSeededRandom(1));
    const graph = createGraph(factory, earGains);
    graph.output.connect(nodeFactory.destination);
    graph.start(startTimeSec);
    controlGraph?.(graph, scheduleAction);
  });
}

/** Renders a noise graph without fades. All volumes default to 1. */
export function renderNoise(
  overrides: Partial<Sound>,
  options: GraphRenderOptions<NoiseGraph>,
): Promise<StereoSignal> {
  const sound = { ...FULL_VOLUME_SOUND, ...overrides };
  return renderGraph(options, (factory, earGains) =>
    factory.createNoiseGraph(sound, earGains),
  );
}

/** Renders a tone graph without fades. It defaults to 1 kHz in both ears at volume 1. */
export function renderTone(
  overrides: Partial<Tone>,
  options: GraphRenderOptions<ToneGraph>,
): Promise<StereoSignal> {
  return renderGraph(options, (factory, earGains) =>
    factory.createToneGraph({ ...DEFAULT_TONE, ...overrides }, earGains),
  );
}
