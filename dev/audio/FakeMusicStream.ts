import type { AudioNodeFactory } from '../../src/services/AudioNodeFactory';
import type { MusicStream } from '../../src/services/AudioOutput';

const FAKE_MUSIC_HZ = 440;

/** A music file that holds one full-scale sine and follows the audio clock. */
export class FakeMusicStream implements MusicStream {
  readonly output;
  private onEnded: (() => void) | null = null;
  private isLooping = false;
  private stopTimeSec = Infinity;
  /** The audio-clock time that corresponds to position 0. */
  private originTimeSec: number;

  constructor(
    private readonly nodeFactory: AudioNodeFactory,
    private readonly durationSec: number,
  ) {
    this.output = nodeFactory.createOscillator();
    this.output.frequency.value = FAKE_MUSIC_HZ;
    this.originTimeSec = nodeFactory.currentTime;
  }

  start(onEnded: () => void) {
    this.onEnded = onEnded;
    this.output.start(this.nodeFactory.currentTime);
  }

  stop(timeSec: number) {
    this.onEnded = null;
    this.stopTimeSec = Math.min(this.stopTimeSec, timeSec);
    this.output.stop(this.stopTimeSec);
  }

  getPositionSec() {
    const elapsedSec = this.nodeFactory.currentTime - this.originTimeSec;
    return this.isLooping
      ? elapsedSec % this.durationSec
      : Math.min(elapsedSec, this.durationSec);
  }

  seek(positionSec: number) {
    this.originTimeSec = this.nodeFactory.currentTime - positionSec;
  }

  setLooping(isLooping: boolean) {
    this.seek(this.getPositionSec());
    this.isLooping = isLooping;
  }

  close() {
    this.onEnded = null;
    this.output.disconnect();
  }

  getEndTimeSec() {
    return this.onEnded && !this.isLooping
      ? this.originTimeSec + this.durationSec
      : Infinity;
  }

  emitEnded() {
    const { onEnded } = this;
    this.stop(this.nodeFactory.currentTime);
    onEnded?.();
  }
}
