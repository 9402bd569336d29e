import { shallow } from 'zustand/vanilla/shallow';
import type { FilterGraph } from '../../audio/SoundGraph';
import type { EarGains } from '../../domain/hearing/earGains';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { MusicStream } from '../../services/AudioOutput';
import type { Music, MusicSource } from '../PlaybackState';
import type { OpenOutput } from './AudioDevice';
import { AudioTimer } from './AudioTimer';
import { Fader } from './Fader';
import type { SourcePlayer } from './Player';

const MUTE_RAMP_SEC = 0.03;

interface ConnectedFilter {
  graph: FilterGraph;
  design: ReturnType<typeof getFilterDesign>;
}

function getFilterDesign(
  { centerHz, secondCenterHz, notchWidthOct }: Music,
  earGains: EarGains,
) {
  return { centerHz, secondCenterHz, notchWidthOct, ...earGains };
}

/**
 * Plays a music stream through the notch. One stream cannot feed two graphs, so
 * a retune or a seek mutes the output, applies the change and unmutes.
 *
 *     stream ─► filter ─► fader ─► destination
 */
export class MusicPlayer implements SourcePlayer {
  private readonly fader: Fader;
  private readonly muteTimer: AudioTimer;
  private filter: ConnectedFilter;
  private isMuting = false;
  private pendingPositionSec: number | null = null;

  constructor(
    private readonly output: OpenOutput,
    destination: AudioNode,
    private readonly stream: MusicStream,
    private music: Music,
    private earGains: EarGains,
  ) {
    this.fader = new Fader(output.context, destination, 1);
    this.muteTimer = new AudioTimer(output.context);
    this.filter = this.connectFilter();
    stream.setLooping(music.shouldRepeat);
  }

  update({ music }: MusicSource, earGains: EarGains): void {
    this.music = music;
    this.earGains = earGains;
    this.stream.setLooping(music.shouldRepeat);
    this.filter.graph.setVolume(music.volume);
    if (this.isFilterOutdated()) {
      this.scheduleMutedChanges();
    }
  }

  getPositionSec(): number {
    return this.pendingPositionSec ?? this.stream.getPositionSec();
  }

  seek(positionSec: number): void {
    this.pendingPositionSec = positionSec;
    this.scheduleMutedChanges();
  }

  stop(timeSec: number): void {
    this.muteTimer.cancel();
    this.stream.stop(timeSec);
  }

  disconnect(): void {
    this.muteTimer.disconnect();
    this.stream.close();
    this.filter.graph.disconnect();
    this.fader.disconnect();
  }

  private scheduleMutedChanges(): void {
    if (this.isMuting) {
      return;
    }
    this.isMuting = true;
    this.muteTimer.schedule(this.fader.rampTo(0, MUTE_RAMP_SEC), () => {
      this.isMuting = false;
      this.applyMutedChanges();
      this.fader.rampTo(1, MUTE_RAMP_SEC);
    });
  }

  private applyMutedChanges(): void {
    if (this.pendingPositionSec !== null) {
      this.stream.seek(this.pendingPositionSec);
      this.pendingPositionSec = null;
    }
    if (this.isFilterOutdated()) {
      this.stream.output.disconnect();
      this.filter.graph.disconnect();
      this.filter = this.connectFilter();
    }
  }

  private isFilterOutdated(): boolean {
    return !shallow(
      this.filter.design,
      getFilterDesign(this.music, this.earGains),
    );
  }

  private connectFilter(): ConnectedFilter {
    const { music, earGains } = this;
    const graph = this.output.graphFactory.createMusicGraph(music, earGains);
    this.stream.output.connect(graph.input);
    graph.output.connect(this.fader.input);
    return { graph, design: getFilterDesign(music, earGains) };
  }
}
