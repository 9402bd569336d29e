import { spawnSync } from 'node:child_process';
import type { AudioNodeFactory } from '../../src/services/AudioNodeFactory';
import { createRange } from '../../src/utils/math';
import { deinterleaveStereo, type StereoSignal } from '../testing/audio/Signal';
import {
  type AppendCommand,
  type NativeBuffer,
  NativeNode,
  NativeParam,
} from './NativeNode';

const QUANTUM_FRAME_COUNT = 128;
const FIELD_SEPARATOR = Buffer.from(' ');

/** Built by `npm run build:native`. */
export const RENDERER_PATHS = {
  patched: 'build/native/render_graph',
  /** Lacks the render-speed patch. */
  reference: 'build/native/render_graph_reference',
};

/**
 * Records Web Audio calls, then replays them on react-native-audio-api's C++ core.
 * The JavaScript bindings, the device drivers and FFmpeg are not involved.
 */
export class NativeAudioContext implements AudioNodeFactory {
  private readonly commandFields: Buffer[] = [];
  private readonly appendCommand: AppendCommand = (...fields) => {
    for (const field of fields) {
      this.commandFields.push(
        Buffer.isBuffer(field) ? field : Buffer.from(String(field)),
        FIELD_SEPARATOR,
      );
    }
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
    return this.createNode('source', { playbackRate: 1 });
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
  renderAudio(rendererPath = RENDERER_PATHS.patched): StereoSignal {
    const { stdout } = this.runRenderer(rendererPath);
    const interleaved = new Float32Array(new Uint8Array(stdout).buffer);
    return deinterleaveStereo(interleaved, this.sampleRate);
  }

  /** Returns the value of each `reportValue` call, in order. */
  readReportedValues(rendererPath = RENDERER_PATHS.patched): number[] {
    const { stderr } = this.runRenderer(rendererPath);
    return [...String(stderr).matchAll(/^report (.+)$/gm)].map(([, value]) =>
      Number(value),
    );
  }

  private runRenderer(rendererPath: string) {
    const result = spawnSync(rendererPath, {
      input: Buffer.concat([
        Buffer.from(`${this.sampleRate} `),
        ...this.commandFields,
      ]),
      maxBuffer: 2 ** 31,
    });
    const { status, signal, stderr, error } = result;
    if (status !== 0) {
      throw new Error(
        `${rendererPath} failed with status ${status} and signal ${signal}: ${error ?? stderr}`,
      );
    }
    return result;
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
