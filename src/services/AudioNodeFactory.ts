/** The subset of Web Audio that the graphs use. Parameter values are write-only. */
export interface AudioParam {
  set value(value: number);
  setValueAtTime(value: number, timeSec: number): void;
  linearRampToValueAtTime(value: number, endTimeSec: number): void;
  setTargetAtTime(
    value: number,
    startTimeSec: number,
    timeConstantSec: number,
  ): void;
  cancelScheduledValues(timeSec: number): void;
}

/** Native nodes process in place, so a node may have only one outgoing connection. */
export interface AudioNode {
  connect(target: AudioNode | AudioParam): void;
  /** Without `param`, connections to parameters stay in place. */
  disconnect(param?: AudioParam): void;
}

export interface GainNode extends AudioNode {
  readonly gain: AudioParam;
}

interface StereoPannerNode extends AudioNode {
  readonly pan: AudioParam;
}

export interface BiquadFilterNode extends AudioNode {
  type: string;
  readonly frequency: AudioParam;
  readonly Q: AudioParam;
  readonly gain: AudioParam;
}

interface WaveShaperNode extends AudioNode {
  curve: Float32Array | null;
}

export interface SourceNode extends AudioNode {
  /** Fires only while the node is connected and referenced. */
  onEnded: (() => void) | null;
  start(timeSec: number): void;
  stop(timeSec: number): void;
}

interface OscillatorNode extends SourceNode {
  readonly frequency: AudioParam;
}

interface ConstantSourceNode extends SourceNode {
  readonly offset: AudioParam;
}

export interface AudioBuffer {
  getChannelData(channelIndex: number): Float32Array;
}

interface BufferSourceNode extends SourceNode {
  buffer: AudioBuffer | null;
  loop: boolean;
  readonly playbackRate: AudioParam;
  start(timeSec: number, offsetSec?: number): void;
}

export interface AudioNodeFactory {
  readonly sampleRate: number;
  /** The audio clock, in seconds. It stops while the context is suspended. */
  readonly currentTime: number;
  readonly destination: AudioNode;
  createGain(): GainNode;
  /** Creates a gain node that mixes its input down to one channel. */
  createDownmixNode(): GainNode;
  createStereoPanner(): StereoPannerNode;
  createBiquadFilter(): BiquadFilterNode;
  createIIRFilter(feedforward: number[], feedback: number[]): AudioNode;
  createWaveShaper(): WaveShaperNode;
  createOscillator(): OscillatorNode;
  createConstantSource(): ConstantSourceNode;
  createBufferSource(): BufferSourceNode;
  createBuffer(
    channelCount: number,
    frameCount: number,
    sampleRate: number,
  ): AudioBuffer;
}
