import type { AudioBuffer } from '../../src/services/AudioNodeFactory';

export class FakeAudioBuffer implements AudioBuffer {
  readonly channels: Float32Array[];

  constructor(channelCount: number, frameCount: number) {
    this.channels = Array.from(
      { length: channelCount },
      () => new Float32Array(frameCount),
    );
  }

  getChannelData(channelIndex: number) {
    const samples = this.channels[channelIndex];
    if (!samples) {
      throw new RangeError(
        `channelIndex must be below ${this.channels.length}, received ${channelIndex}`,
      );
    }
    return samples;
  }
}
