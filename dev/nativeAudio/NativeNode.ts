import type {
  AudioBuffer,
  AudioParam,
} from '../../src/services/AudioNodeFactory';

export type AppendCommand = (...fields: (string | number | Buffer)[]) => void;

/** Records the automation of one parameter as commands for render_graph.cpp. */
export class NativeParam implements AudioParam {
  constructor(
    readonly nodeId: number,
    readonly name: string,
    private readonly appendCommand: AppendCommand,
    private readonly getCurrentTimeSec: () => number,
  ) {}

  set value(value: number) {
    this.appendEvent('value', value, this.getCurrentTimeSec());
  }

  setValueAtTime(value: number, timeSec: number) {
    this.appendEvent('set', value, timeSec);
  }

  linearRampToValueAtTime(value: number, timeSec: number) {
    this.appendEvent('linear', value, timeSec);
  }

  setTargetAtTime(value: number, timeSec: number, timeConstantSec: number) {
    this.appendEvent('target', value, timeSec, timeConstantSec);
  }

  cancelScheduledValues(timeSec: number) {
    this.appendEvent('cancel', 0, timeSec);
  }

  private appendEvent(...fields: (string | number)[]) {
    this.appendCommand('param', this.nodeId, this.name, ...fields);
  }
}

export interface NativeBuffer extends AudioBuffer {
  channels: Float32Array[];
  frameCount: number;
  sampleRate: number;
}

/** Records the calls on a node of any type as commands for render_graph.cpp. */
export class NativeNode {
  /** Never called: the renderer delivers no events. */
  onEnded: (() => void) | null = null;

  constructor(
    readonly id: number,
    private readonly appendCommand: AppendCommand,
  ) {}

  set type(type: string) {
    this.appendCommand('type', this.id, type);
  }

  set curve(curve: Float32Array) {
    this.appendCommand('curve', this.id, curve.length, curve.join(' '));
  }

  set loop(isLooping: boolean) {
    this.appendCommand('loop', this.id, Number(isLooping));
  }

  set buffer({ channels, frameCount, sampleRate }: NativeBuffer) {
    this.appendCommand(
      'buffer',
      this.id,
      channels.length,
      frameCount,
      sampleRate,
      ...channels.map(channel => Buffer.from(channel.buffer)),
    );
  }

  connect(target: NativeNode | NativeParam) {
    if (target instanceof NativeParam) {
      this.appendCommand('connect_param', this.id, target.nodeId, target.name);
    } else {
      this.appendCommand('connect', this.id, target.id);
    }
  }

  disconnect(param?: NativeParam) {
    if (param) {
      this.appendCommand('disconnect_param', this.id, param.nodeId, param.name);
    } else {
      this.appendCommand('disconnect', this.id);
    }
  }

  start(timeSec: number, offsetSec = 0) {
    this.appendCommand('start', this.id, timeSec, offsetSec);
  }

  stop(timeSec: number) {
    this.appendCommand('stop', this.id, timeSec);
  }

  seek(positionSec: number) {
    this.appendCommand('seek', this.id, positionSec);
  }

  /** Adds a value to the result of `readReportedValues`. The last two are those of the whole process. */
  reportValue(
    name: 'durationSec' | 'positionSec' | 'residentBytes' | 'renderCpuSec',
  ) {
    this.appendCommand('report', this.id, name);
  }
}
