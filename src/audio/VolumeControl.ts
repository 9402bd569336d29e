import { convertVolumeToGain } from '../domain/sound/volume';
import type { AudioNode, AudioParam } from '../services/AudioNodeFactory';
import { GLIDE_TIME_CONSTANT_SEC, type GraphBuilder } from './GraphBuilder';

/** A rise is 95% complete after one second, which leaves time to undo a slip. */
const RISE_TIME_CONSTANT_SEC = 1 / 3;

interface Glide {
  startTimeSec: number;
  startGain: number;
  targetGain: number;
  timeConstantSec: number;
}

function getGlideGain(glide: Glide, timeSec: number): number {
  const { startTimeSec, startGain, targetGain, timeConstantSec } = glide;
  return (
    targetGain +
    (startGain - targetGain) *
      Math.exp((startTimeSec - timeSec) / timeConstantSec)
  );
}

/** The gain nodes that follow one volume slider. They rise slowly and fall at once. */
export class VolumeControl {
  private readonly gainParams: AudioParam[] = [];
  /** A copy of the scheduled automation, because parameter values are write-only. */
  private glide: Glide;

  constructor(
    private readonly builder: GraphBuilder,
    initialVolume: number,
  ) {
    const gain = convertVolumeToGain(initialVolume);
    this.glide = {
      startTimeSec: 0,
      startGain: gain,
      targetGain: gain,
      timeConstantSec: GLIDE_TIME_CONSTANT_SEC,
    };
  }

  addGain(input: AudioNode): AudioNode {
    const node = this.builder.addGain([input], this.glide.targetGain);
    this.gainParams.push(node.gain);
    return node;
  }

  setVolume(volume: number): void {
    const targetGain = convertVolumeToGain(volume);
    if (targetGain === this.glide.targetGain) {
      return;
    }
    const startTimeSec = this.builder.getCurrentTimeSec();
    const startGain = getGlideGain(this.glide, startTimeSec);
    const timeConstantSec =
      targetGain > startGain ? RISE_TIME_CONSTANT_SEC : GLIDE_TIME_CONSTANT_SEC;
    this.glide = { startTimeSec, startGain, targetGain, timeConstantSec };
    for (const param of this.gainParams) {
      this.builder.glideParam(param, targetGain, timeConstantSec);
    }
  }
}
