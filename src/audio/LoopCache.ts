import type {
  AudioBuffer,
  AudioNodeFactory,
} from '../services/AudioNodeFactory';
import type { RandomSource } from '../utils/random';

export const SINE_FRAME_COUNT = 256;

type SampleGenerator = (random: RandomSource, frameIndex: number) => number;

const generateUniform: SampleGenerator = random => 2 * random() - 1;
const generateSign: SampleGenerator = random => (random() < 0.5 ? -1 : 1);
const generateSine: SampleGenerator = (_, frameIndex) =>
  Math.sin((2 * Math.PI * frameIndex) / SINE_FRAME_COUNT);

/**
 * The `frameCount` of each random loop is prime, so a signal that combines
 * loops repeats only after the product of their lengths.
 */
export const LOOPS = {
  uniform: { frameCount: 96_013, generateSample: generateUniform },
  sign: { frameCount: 48_017, generateSample: generateSign },
  firstShortSign: { frameCount: 3989, generateSample: generateSign },
  secondShortSign: { frameCount: 4003, generateSample: generateSign },
  thirdShortSign: { frameCount: 4099, generateSample: generateSign },
  firstTrigger: { frameCount: 40_009, generateSample: generateUniform },
  secondTrigger: { frameCount: 37_003, generateSample: generateUniform },
  curve: { frameCount: 12_007, generateSample: generateUniform },
  sine: { frameCount: SINE_FRAME_COUNT, generateSample: generateSine },
};

export type LoopName = keyof typeof LOOPS;

/** Fills each buffer once per audio context, on first use. */
export class LoopCache {
  private readonly buffers: Partial<Record<LoopName, AudioBuffer>> = {};

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    private readonly random: RandomSource,
  ) {}

  getBuffer(name: LoopName): AudioBuffer {
    return (this.buffers[name] ??= this.createBuffer(name));
  }

  /** Returns a random whole-frame offset. */
  pickOffsetSec(name: LoopName): number {
    const frameIndex = Math.floor(this.random() * LOOPS[name].frameCount);
    return frameIndex / this.nodeFactory.sampleRate;
  }

  private createBuffer(name: LoopName): AudioBuffer {
    const { nodeFactory, random } = this;
    const { frameCount, generateSample } = LOOPS[name];
    const buffer = nodeFactory.createBuffer(
      1,
      frameCount,
      nodeFactory.sampleRate,
    );
    const samples = buffer.getChannelData(0);
    for (let index = 0; index < frameCount; index++) {
      samples[index] = generateSample(random, index);
    }
    return buffer;
  }
}
