import type { AudioOutputContext } from '../../src/services/AudioOutput';
import { calculateSum } from '../../src/utils/math';
import { CallLog } from './CallLog';
import { FakeAudioBuffer } from './FakeAudioBuffer';
import { FakeAudioNode } from './FakeAudioNode';
import { FakeMusicStream } from './FakeMusicStream';

/** The part of `FakeAudioOutput` that its contexts share. */
interface FakeDevice {
  sampleRate: number;
  isAvailable: boolean;
  readMusicDurationSec(path: string): Promise<number | null>;
}

interface AudioEvent {
  timeSec: number;
  emit(): void;
}

export class FakeAudioContext implements AudioOutputContext {
  readonly callLog = new CallLog(() => this.currentTime);
  readonly destination = new FakeAudioNode(this.callLog);
  readonly sampleRate: number;
  currentTime = 0;
  /** Like a native context after a stream error, a failed one never resumes. */
  state: 'suspended' | 'running' | 'failed' | 'closed' = 'suspended';
  private readonly nodes: FakeAudioNode[] = [];
  private readonly musicStreams: FakeMusicStream[] = [];

  constructor(private readonly device: FakeDevice) {
    this.sampleRate = device.sampleRate;
  }

  createGain = () => this.createNode('createGain');
  createDownmixNode = () => this.createNode('createDownmixNode');
  createStereoPanner = () => this.createNode('createStereoPanner');
  createBiquadFilter = () => this.createNode('createBiquadFilter');
  createWaveShaper = () => this.createNode('createWaveShaper');
  createOscillator = () => this.createNode('createOscillator');
  createConstantSource = () => this.createNode('createConstantSource');
  createBufferSource = () => this.createNode('createBufferSource');

  createIIRFilter(feedforward: number[], feedback: number[]) {
    return this.createNode('createIIRFilter', [feedforward, feedback]);
  }

  createBuffer(channelCount: number, frameCount: number) {
    return new FakeAudioBuffer(channelCount, frameCount);
  }

  async openMusicStream(path: string) {
    const durationSec = await this.device.readMusicDurationSec(path);
    if (durationSec === null) {
      return null;
    }
    const stream = new FakeMusicStream(this, durationSec);
    this.musicStreams.push(stream);
    return stream;
  }

  isRunning() {
    return this.state === 'running';
  }

  async resume() {
    if (!this.device.isAvailable) {
      throw new Error('Cannot resume: the audio device is unavailable');
    }
    this.setState('running');
  }

  async suspend() {
    this.setState('suspended');
  }

  async close() {
    this.state = 'closed';
  }

  getConnectedNodes() {
    return this.nodes.filter(node => node.target !== null);
  }

  getOutputGain() {
    const playingSources = this.getConnectedNodes().filter(
      node => node.startTimeSec !== Infinity && !node.hasEnded,
    );
    return calculateSum(
      playingSources.map(
        source =>
          source.offset.getCurrentValue() * source.getGainTo(this.destination),
      ),
    );
  }

  /** Returns the earliest event that is due by `endTimeSec`. Unconnected sources never end. */
  findNextEvent(endTimeSec: number): AudioEvent | undefined {
    const sourceEvents = this.getConnectedNodes()
      .filter(node => !node.hasEnded)
      .map(node => ({
        timeSec: node.stopTimeSec,
        emit() {
          node.hasEnded = true;
          node.onEnded?.();
        },
      }));
    const musicEvents = this.musicStreams.map(stream => ({
      timeSec: stream.getEndTimeSec(),
      emit: () => stream.emitEnded(),
    }));
    return [...sourceEvents, ...musicEvents]
      .filter(event => event.timeSec <= endTimeSec)
      .sort((first, second) => first.timeSec - second.timeSec)[0];
  }

  private setState(state: 'running' | 'suspended') {
    if (this.state === 'failed' || this.state === 'closed') {
      throw new Error(`Cannot change state from ${this.state} to ${state}`);
    }
    this.state = state;
  }

  private createNode(methodName: string, args: unknown[] = []) {
    const node = new FakeAudioNode(this.callLog);
    this.callLog.recordCall(this, methodName, args, node);
    this.nodes.push(node);
    return node;
  }
}
