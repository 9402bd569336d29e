import type {
  AudioBuffer,
  AudioNodeFactory,
} from '../services/AudioNodeFactory';
import type { RandomSource } from '../utils/random';

/**
 * Each `frameCount` is prime, so a signal that combines two loops repeats only
 * after the product of their lengths. A binary loop holds only −1 and 1; the
 * others are uniform on [−1, 1].
 */
const NOISE_LOOPS = {
  uniform: { frameCount: 96_013, isBinary: false },
  sign: { frameCount: 48_017, isBinary: true },
  firstTrigger: { frameCount: 40_009, isBinary: false },
  secondTrigger: { frameCount: 37_003, isBinary: false },
};

export type NoiseLoopName = keyof typeof NOISE_LOOPS;

/** Fills each random buffer once per audio context, on first use. */
export class NoiseLoopCache {
  private readonly buffers: Partial<Record<NoiseLoopName, AudioBuffer>> = {};

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    private readonly random: RandomSource,
  ) {}

  getBuffer(name: NoiseLoopName): AudioBuffer {
    return (this.buffers[name] ??= this.createBuffer(name));
  }

  /** Returns a random whole-frame offset, which decorrelates sources that share a buffer. */
  pickOffsetSec(name: NoiseLoopName): number {
    const frameIndex = Math.floor(this.random() * NOISE_LOOPS[name].frameCount);
    return frameIndex / this.nodeFactory.sampleRate;
  }

  private createBuffer(name: NoiseLoopName): AudioBuffer {
    const { nodeFactory, random } = this;
    const { frameCount, isBinary } = NOISE_LOOPS[name];
    const buffer = nodeFactory.createBuffer(
      1,
      frameCount,
      nodeFactory.sampleRate,
    );
    const samples = buffer.getChannelData(0);
    for (let index = 0; index < frameCount; index++) {
      const sample = 2 * random() - 1;
      samples[index] = isBinary ? Math.sign(sample) : sample;
    }
    return buffer;
  }
}
