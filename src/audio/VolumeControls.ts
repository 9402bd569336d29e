import { convertVolumeToGain } from '../domain/sound/volume';
import type { AudioNode, AudioParam } from '../services/AudioNodeFactory';
import type { GraphBuilder } from './GraphBuilder';
import type { SoundVolumes } from './SoundGraph';

type VolumeName = keyof SoundVolumes;

/** The gain nodes of one graph that follow the volume sliders. */
export class VolumeControls {
  private readonly controls: { name: VolumeName; gain: AudioParam }[] = [];

  constructor(
    private readonly builder: GraphBuilder,
    private readonly initialVolumes: SoundVolumes,
  ) {}

  addControl(input: AudioNode, name: VolumeName): AudioNode {
    const gain = convertVolumeToGain(this.initialVolumes[name] ?? 0);
    const node = this.builder.addGain([input], gain);
    this.controls.push({ name, gain: node.gain });
    return node;
  }

  /** A volume that `volumes` omits keeps its value. */
  setVolumes(volumes: SoundVolumes): void {
    for (const { name, gain } of this.controls) {
      const volume = volumes[name];
      if (volume !== undefined) {
        this.builder.glideParam(gain, convertVolumeToGain(volume));
      }
    }
  }
}
