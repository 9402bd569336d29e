import type {
  AudioBuffer,
  AudioNodeFactory,
} from '../../src/services/AudioNodeFactory';
import type { RecordedCall } from './CallLog';
import { FakeAudioBuffer } from './FakeAudioBuffer';
import type { FakeAudioContext } from './FakeAudioContext';
import { FakeAudioNode } from './FakeAudioNode';

const PARAM_NAMES = [
  'gain',
  'offset',
  'pan',
  'frequency',
  'Q',
  'playbackRate',
] as const;
/** Graphs assign these once, before the node plays, so their final values are replayed. */
const PROPERTY_NAMES = ['type', 'curve', 'buffer', 'loop'] as const;

/** Returns a function that repeats a call recorded by `fakeContext` on `nodeFactory`. */
export function createCallReplayer(
  fakeContext: FakeAudioContext,
  nodeFactory: AudioNodeFactory,
): (call: RecordedCall) => void {
  const mirrors = new Map<unknown, object>([
    [fakeContext, nodeFactory],
    [fakeContext.destination, nodeFactory.destination],
  ]);

  function copyBuffer({ channels }: FakeAudioBuffer): AudioBuffer {
    const frameCount = channels[0]?.length ?? 0;
    const buffer = nodeFactory.createBuffer(
      channels.length,
      frameCount,
      nodeFactory.sampleRate,
    );
    channels.forEach((samples, index) =>
      buffer.getChannelData(index).set(samples),
    );
    return buffer;
  }

  function getMirror(value: unknown): unknown {
    return value instanceof FakeAudioBuffer
      ? copyBuffer(value)
      : (mirrors.get(value) ?? value);
  }

  function callMethod(
    target: object,
    methodName: string,
    args: unknown[],
  ): object {
    const mirror = mirrors.get(target) ?? {};
    return Reflect.apply(
      Reflect.get(mirror, methodName),
      mirror,
      args.map(getMirror),
    );
  }

  function registerNode(node: FakeAudioNode, mirror: object): void {
    mirrors.set(node, mirror);
    PARAM_NAMES.forEach(name =>
      mirrors.set(node[name], Reflect.get(mirror, name)),
    );
    PROPERTY_NAMES.filter(name => node[name]).forEach(name =>
      Reflect.set(mirror, name, getMirror(node[name])),
    );
  }

  return ({ target, methodName, args, result }) => {
    const mirror = callMethod(target, methodName, args);
    if (result instanceof FakeAudioNode) {
      registerNode(result, mirror);
    }
    // node-web-audio-api rejects a second stop(), so only the final stop time is replayed.
    if (
      methodName === 'start' &&
      target instanceof FakeAudioNode &&
      target.stopTimeSec !== Infinity
    ) {
      callMethod(target, 'stop', [target.stopTimeSec]);
    }
  };
}
