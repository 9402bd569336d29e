import type {
  AudioBuffer,
  AudioNode,
  AudioParam,
} from '../../src/services/AudioNodeFactory';
import type { CallLog } from './CallLog';
import { FakeAudioParam } from './FakeAudioParam';

/**
 * Has the members of every node type and renders nothing. It follows the native
 * engine's connection rules, which are stricter than a browser's.
 */
export class FakeAudioNode implements AudioNode {
  readonly gain: FakeAudioParam;
  readonly offset: FakeAudioParam;
  readonly pan: FakeAudioParam;
  readonly frequency: FakeAudioParam;
  readonly Q: FakeAudioParam;
  readonly playbackRate: FakeAudioParam;
  type = '';
  curve: Float32Array | null = null;
  buffer: AudioBuffer | null = null;
  loop = false;
  onEnded: (() => void) | null = null;
  target: AudioNode | AudioParam | null = null;
  startTimeSec = Infinity;
  stopTimeSec = Infinity;
  hasEnded = false;

  constructor(private readonly callLog: CallLog) {
    this.gain = new FakeAudioParam(callLog, 1);
    this.offset = new FakeAudioParam(callLog, 1);
    this.pan = new FakeAudioParam(callLog, 0);
    this.frequency = new FakeAudioParam(callLog, 440);
    this.Q = new FakeAudioParam(callLog, 1);
    this.playbackRate = new FakeAudioParam(callLog, 1);
  }

  connect(target: AudioNode | AudioParam) {
    if (this.target) {
      throw new Error('A node may have only one outgoing connection');
    }
    this.callLog.recordCall(this, 'connect', [target]);
    this.target = target;
    if (target instanceof FakeAudioParam) {
      target.isModulated = true;
    }
  }

  disconnect(param?: AudioParam) {
    if (param ? this.target === param : this.target instanceof FakeAudioNode) {
      this.callLog.recordCall(this, 'disconnect', []);
      this.target = null;
    }
  }

  start(...args: [timeSec: number, offsetSec?: number]) {
    this.callLog.recordCall(this, 'start', args);
    [this.startTimeSec] = args;
  }

  stop(timeSec: number) {
    if (!this.hasEnded) {
      this.stopTimeSec = timeSec;
    }
  }

  /** Returns the product of the gains from this node to `destination`, or 0 without a path. */
  getGainTo(destination: FakeAudioNode): number {
    if (this === destination) {
      return 1;
    }
    if (!(this.target instanceof FakeAudioNode)) {
      return 0;
    }
    // A biquad filter's gain is in dB, and a modulated gain carries a signal.
    const isUnityGain = this.type !== '' || this.gain.isModulated;
    const gain = isUnityGain ? 1 : this.gain.getCurrentValue();
    return gain * this.target.getGainTo(destination);
  }
}
