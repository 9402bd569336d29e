import { spawnSync } from 'node:child_process';
import type { AudioNodeFactory } from '../../src/services/AudioNodeFactory';
import { createRange } from '../../src/utils/math';
import type { StereoSignal } from '../testing/audio/Signal';
import {
  type AppendCommand,
  type NativeBuffer,
  NativeNode,
  NativeParam,
} from './NativeNode';

const QUANTUM_FRAME_COUNT = 128;
/** Built by `npm run build:native`. */
const DEFAULT_RENDERER_PATH = 'build/native/render_graph';

/**
 * Records Web Audio calls, then replays them on react-native-audio-api's C++ core.
 * The JavaScript bindings, the device drivers and FFmpeg are not involved.
 */
export class NativeAudioContext implements AudioNodeFactory {
  private readonly commands: string[] = [];
  private readonly appendCommand: AppendCommand = (...fields) => {
    this.commands.push(fields.join(' '));
  };
  private quantumCount = 0;
  private nodeCount = 0;
  readonly destination = new NativeNode(0, this.appendCommand);

  constructor(readonly sampleRate = 48_000) {}

  get currentTime(): number {
    return (this.quantumCount * QUANTUM_FRAME_COUNT) / this.sampleRate;
  }

  createGain() {
    return this.createNode('gain', { gain: 1 });
  }

  createDownmixNode() {
    return this.createNode('downmix', { gain: 1 });
  }

  createStereoPanner() {
    return this.createNode('panner', { pan: 0 });
  }

  createBiquadFilter() {
    return this.createNode('biquad', { frequency: 350, Q: 1, gain: 0 });
  }

  createIIRFilter(feedforward: number[], feedback: number[]) {
    return this.createNode(
      'iir',
      {},
      feedforward.length,
      ...feedforward,
      feedback.length,
      ...feedback,
    );
  }

  createWaveShaper() {
    return this.createNode('shaper', {});
  }

  createOscillator() {
    return this.createNode('oscillator', { frequency: 440 });
  }

  createConstantSource() {
    return this.createNode('constant', { offset: 1 });
  }

  createBufferSource() {
    return this.createNode('source', {});
  }

  createFileSource(path: string) {
    return this.createNode('file', {}, JSON.stringify(path));
  }

  createMediaElementSource(fileSource: NativeNode) {
    return this.createNode('media', {}, fileSource.id);
  }

  createBuffer(
    channelCount: number,
    frameCount: number,
    sampleRate: number,
  ): NativeBuffer {
    const channels = createRange(channelCount).map(
      () => new Float32Array(frameCount),
    );
    return {
      channels,
      frameCount,
      sampleRate,
      getChannelData: index => channels[index]!,
    };
  }

  /** Advances `currentTime`. An uncaptured span is rendered, but left out of the output. */
  advanceTime(durationSec: number, { isCaptured = true } = {}): void {
    const quantumCount = Math.round(
      (durationSec * this.sampleRate) / QUANTUM_FRAME_COUNT,
    );
    this.appendCommand(
      isCaptured ? 'render' : 'render_discard',
      0,
      quantumCount,
    );
    this.quantumCount += quantumCount;
  }

  /** Returns the captured spans. Throws when the core crashes. */
  renderAudio(rendererPath = DEFAULT_RENDERER_PATH): StereoSignal {
    const { sampleRate } = this;
    const { status, signal, stdout, stderr, error } = spawnSync(rendererPath, {
      input: [sampleRate, ...this.commands, ''].join('\n'),
      maxBuffer: 2 ** 31,
    });
    if (status !== 0) {
      throw new Error(
        `${rendererPath} failed with status ${status} and signal ${signal}: ${error ?? stderr}`,
      );
    }
    const interleaved = new Float32Array(new Uint8Array(stdout).buffer);
    const readChannel = (channelIndex: number) => ({
      samples: interleaved.filter((_, index) => index % 2 === channelIndex),
      sampleRate,
    });
    return { left: readChannel(0), right: readChannel(1) };
  }

  /** The library's JavaScript layer assigns each parameter's default at creation. */
  private createNode<ParamName extends string>(
    nodeType: string,
    paramDefaults: Record<ParamName, number>,
    ...constructorFields: (string | number)[]
  ) {
    this.nodeCount += 1;
    const node = new NativeNode(this.nodeCount, this.appendCommand);
    this.appendCommand('create', node.id, nodeType, ...constructorFields);
    const params = Object.entries<number>(paramDefaults).map(
      ([name, value]) => {
        const param = new NativeParam(
          node.id,
          name,
          this.appendCommand,
          () => this.currentTime,
        );
        param.value = value;
        return [name, param];
      },
    );
    return Object.assign(
      node,
      Object.fromEntries(params) as Record<ParamName, NativeParam>,
    );
  }
}
