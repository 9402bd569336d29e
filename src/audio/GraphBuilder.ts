import type {
  AudioNode,
  AudioNodeFactory,
  AudioParam,
  BiquadFilterNode,
  GainNode,
  SourceNode,
} from '../services/AudioNodeFactory';
import type { Filter } from './filters/Filter';
import type { LoopCache, LoopName } from './LoopCache';

/** Fast enough to seem immediate, and slow enough not to click. */
export const GLIDE_TIME_CONSTANT_SEC = 0.03;
/**
 * The native engine stores a parameter's initial value as an event at its
 * creation time. Canceling from `currentTime` within the same render quantum
 * would remove it, and the glide would start from the default gain of 1.
 */
const GLIDE_DELAY_SEC = 1e-6;

interface Source {
  node: SourceNode;
  start(timeSec: number): void;
}

/**
 * Creates, connects and owns the nodes of one graph. Each `add…` method
 * returns the new output, which may be connected only once.
 */
export class GraphBuilder {
  readonly sampleRate: number;
  private readonly nodes: AudioNode[] = [];
  private readonly sources: Source[] = [];
  private readonly paramsByModulator = new Map<AudioNode, AudioParam>();
  private readonly sharedOffsetsSec: Record<string, number> = {};

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    private readonly loopCache: LoopCache,
  ) {
    this.sampleRate = nodeFactory.sampleRate;
  }

  /** Adds a loop at its own sample rate. A random offset decorrelates it from other sources. */
  addLoop(name: LoopName): AudioNode {
    return this.addLoopSource(name, this.loopCache.pickOffsetSec(name));
  }

  /**
   * Adds a loop that advances by `framesPerSec` and is linearly interpolated.
   * `playbackRate` counts loop frames per output frame.
   */
  addSlowLoop(
    name: LoopName,
    framesPerSec: number,
    offsetSec = this.loopCache.pickOffsetSec(name),
  ): { output: AudioNode; playbackRate: AudioParam } {
    const node = this.addLoopSource(name, offsetSec);
    node.playbackRate.value = framesPerSec / this.sampleRate;
    return { output: node, playbackRate: node.playbackRate };
  }

  /** Returns a random offset that is the same for every call with `name` and `key`. */
  getSharedOffsetSec(name: LoopName, key: number): number {
    return (this.sharedOffsetsSec[`${name}.${key}`] ??=
      this.loopCache.pickOffsetSec(name));
  }

  addSilentSource(): AudioNode {
    const node = this.addNode(this.nodeFactory.createConstantSource(), []);
    node.offset.value = 0;
    this.sources.push({ node, start: timeSec => node.start(timeSec) });
    return node;
  }

  /** Adds a mono sine. A native oscillator is stereo, hence the downmix. */
  addSine(
    frequencyHz: number,
    amplitude = 1,
  ): { output: GainNode; frequency: AudioParam } {
    const node = this.addNode(this.nodeFactory.createOscillator(), []);
    node.frequency.value = frequencyHz;
    this.sources.push({ node, start: timeSec => node.start(timeSec) });
    const output = this.addDownmix(node);
    output.gain.value = amplitude;
    return { output, frequency: node.frequency };
  }

  /** Sums `inputs` and scales the sum by `gain`. */
  addGain(inputs: AudioNode[], gain = 1): GainNode {
    const node = this.nodeFactory.createGain();
    node.gain.value = gain;
    return this.addNode(node, inputs);
  }

  /** Sums inputs that are connected later. It stays mono while it has none. */
  addMonoBus(): AudioNode {
    return this.addNode(this.nodeFactory.createDownmixNode(), []);
  }

  addDownmix(input: AudioNode): GainNode {
    return this.addNode(this.nodeFactory.createDownmixNode(), [input]);
  }

  addMultiplier(input: AudioNode, modulator: AudioNode): AudioNode {
    const node = this.addGain([input], 0);
    this.modulateParam(node.gain, modulator);
    return node;
  }

  addPanner(input: AudioNode, pan: number): AudioNode {
    const node = this.nodeFactory.createStereoPanner();
    node.pan.value = pan;
    return this.addNode(node, [input]);
  }

  /** Adds one node per section: a single high-order node is unstable in 32-bit floats. */
  addFilter(input: AudioNode, filter: Filter): AudioNode {
    return filter.reduce((previousNode, { b0, b1, b2, a1, a2 }) => {
      const node = this.nodeFactory.createIIRFilter([b0, b1, b2], [1, a1, a2]);
      return this.addNode(node, [previousNode]);
    }, input);
  }

  /** Like `addFilter`, times `gain`. The first section applies it, which saves a node. */
  addScaledFilter(input: AudioNode, filter: Filter, gain: number): AudioNode {
    const [firstSection, ...otherSections] = filter;
    if (!firstSection) {
      return this.addGain([input], gain);
    }
    const { b0, b1, b2 } = firstSection;
    return this.addFilter(input, [
      { ...firstSection, b0: gain * b0, b1: gain * b1, b2: gain * b2 },
      ...otherSections,
    ]);
  }

  /** Adds a filter whose parameters can be modulated. */
  addBiquad(
    input: AudioNode,
    type: 'bandpass' | 'highshelf',
    frequencyHz: number,
  ): BiquadFilterNode {
    const node = this.nodeFactory.createBiquadFilter();
    node.type = type;
    node.frequency.value = frequencyHz;
    return this.addNode(node, [input]);
  }

  /** Maps [−1, 1] linearly onto the points of `curve`, and clamps outside that range. */
  addWaveShaper(input: AudioNode, curve: readonly number[]): AudioNode {
    const node = this.nodeFactory.createWaveShaper();
    node.curve = Float32Array.from(curve);
    return this.addNode(node, [input]);
  }

  /** Adds the output of `modulator` to the value of `param`. */
  modulateParam(param: AudioParam, modulator: AudioNode): void {
    modulator.connect(param);
    this.paramsByModulator.set(modulator, param);
  }

  getCurrentTimeSec(): number {
    return this.nodeFactory.currentTime;
  }

  glideParam(
    param: AudioParam,
    value: number,
    timeConstantSec = GLIDE_TIME_CONSTANT_SEC,
  ): void {
    const timeSec = this.nodeFactory.currentTime + GLIDE_DELAY_SEC;
    param.cancelScheduledValues(timeSec);
    param.setTargetAtTime(value, timeSec, timeConstantSec);
  }

  startSources(timeSec: number): void {
    // A loop that starts between two frames is interpolated, which attenuates treble.
    const frameIndex = Math.round(timeSec * this.sampleRate);
    this.sources.forEach(source => source.start(frameIndex / this.sampleRate));
  }

  stopSources(timeSec: number, onEnded: (() => void) | null = null): void {
    this.setEndedCallback(onEnded);
    this.sources.forEach(({ node }) => node.stop(timeSec));
  }

  disconnectNodes(): void {
    this.setEndedCallback(null);
    this.paramsByModulator.forEach((param, node) => node.disconnect(param));
    this.paramsByModulator.clear();
    this.nodes.forEach(node => node.disconnect());
  }

  /** All sources end on the same frame, so the first one reports for the graph. */
  private setEndedCallback(onEnded: (() => void) | null): void {
    const [firstSource] = this.sources;
    if (firstSource) {
      firstSource.node.onEnded = onEnded;
    }
  }

  private addLoopSource(name: LoopName, offsetSec: number) {
    const node = this.addNode(this.nodeFactory.createBufferSource(), []);
    node.buffer = this.loopCache.getBuffer(name);
    node.loop = true;
    this.sources.push({
      node,
      start: timeSec => node.start(timeSec, offsetSec),
    });
    return node;
  }

  private addNode<Node extends AudioNode>(
    node: Node,
    inputs: AudioNode[],
  ): Node {
    inputs.forEach(input => input.connect(node));
    this.nodes.push(node);
    return node;
  }
}
