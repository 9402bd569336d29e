import type { EarGains } from '../../domain/hearing/earGains';
import type { MusicStream } from '../../services/AudioOutput';
import type { PlaybackSource } from '../PlaybackState';
import type { OpenOutput } from './AudioDevice';
import { AudioTimer } from './AudioTimer';
import { MusicPlayer } from './MusicPlayer';
import type { OutputConfig } from './OutputConfig';
import { OutputEnvelope } from './OutputEnvelope';
import { SynthesisPlayer } from './SynthesisPlayer';

const CHECKPOINT_INTERVAL_SEC = 60;
/** Lets the device play out its buffer, which a suspend would cut off and replay later. */
const OUTPUT_DRAIN_SEC = 0.5;

export interface PlayerListener {
  onTimerEnded(): void;
  onSongEnded(): void;
  /** Called every `CHECKPOINT_INTERVAL_SEC` of audible time. */
  onCheckpoint(): void;
}

interface PlayerOptions {
  config: OutputConfig;
  remainingSec: number | null;
  /** Required for a music source. The player starts and closes it. */
  musicStream: MusicStream | null;
  shouldFadeIn: boolean;
}

/**
 * One uninterrupted interval of sound on a running context, from its fade-in to
 * its fade-out. It owns every node involved; a resume or another song creates a new player.
 */
export class Player {
  private readonly envelope: OutputEnvelope;
  private readonly sourcePlayer: SourcePlayer;
  private readonly musicPlayer: MusicPlayer | null = null;
  private readonly endTimer: AudioTimer;
  private readonly checkpointTimer: AudioTimer;
  private readonly startTimeSec: number;

  constructor(
    private readonly output: OpenOutput,
    {
      config: { source, earGains },
      remainingSec,
      musicStream,
      shouldFadeIn,
    }: PlayerOptions,
    private readonly listener: PlayerListener,
  ) {
    this.envelope = new OutputEnvelope(
      output.context,
      remainingSec,
      shouldFadeIn ? 0 : 1,
    );
    const { input } = this.envelope;
    if (source.kind !== 'music') {
      this.sourcePlayer = new SynthesisPlayer(output, input, source, earGains);
    } else if (musicStream) {
      this.musicPlayer = new MusicPlayer(
        output,
        input,
        musicStream,
        source.music,
        earGains,
      );
      this.sourcePlayer = this.musicPlayer;
      musicStream.start(() => listener.onSongEnded());
    } else {
      throw new Error('musicStream is required when source.kind is "music"');
    }
    this.envelope.fadeIn(source.kind);

    this.startTimeSec = output.context.currentTime;
    this.endTimer = new AudioTimer(output.context);
    this.checkpointTimer = new AudioTimer(output.context);
    this.scheduleEnd(remainingSec);
    this.scheduleCheckpoint();
  }

  /** False after the device's stream has failed; no ramp or event completes then. */
  isRendering(): boolean {
    return this.output.context.isRunning();
  }

  getElapsedSec(): number {
    return this.output.context.currentTime - this.startTimeSec;
  }

  getMusicPositionSec(): number {
    return this.musicPlayer?.getPositionSec() ?? 0;
  }

  seekMusic(positionSec: number): void {
    this.musicPlayer?.seek(positionSec);
  }

  update({ source, earGains }: OutputConfig): void {
    this.sourcePlayer.update(source, earGains);
  }

  setRemainingSec(remainingSec: number | null): void {
    this.envelope.scheduleTimerFade(remainingSec);
    this.scheduleEnd(remainingSec);
  }

  setDucked(isDucked: boolean): void {
    this.envelope.setDucked(isDucked);
  }

  /** Fades out and stops all sources. Call `disconnect` from `onSilent`. */
  fadeOut(onSilent: () => void): void {
    const endTimeSec = this.envelope.fadeOut();
    this.sourcePlayer.stop(endTimeSec);
    this.checkpointTimer.cancel();
    this.endTimer.schedule(endTimeSec + OUTPUT_DRAIN_SEC, onSilent);
  }

  disconnect(): void {
    this.envelope.disconnect();
    this.sourcePlayer.disconnect();
    this.checkpointTimer.disconnect();
    this.endTimer.disconnect();
  }

  private scheduleEnd(remainingSec: number | null): void {
    if (remainingSec === null) {
      this.endTimer.cancel();
      return;
    }
    const timeSec = this.output.context.currentTime + remainingSec;
    this.endTimer.schedule(timeSec, () => this.listener.onTimerEnded());
  }

  private scheduleCheckpoint(): void {
    const timeSec = this.output.context.currentTime + CHECKPOINT_INTERVAL_SEC;
    this.checkpointTimer.schedule(timeSec, () => {
      this.scheduleCheckpoint();
      this.listener.onCheckpoint();
    });
  }
}

/** Plays one kind of source at its steady level. */
export interface SourcePlayer {
  /** `source` must be of the kind that the player was created with. */
  update(source: PlaybackSource, earGains: EarGains): void;
  stop(timeSec: number): void;
  disconnect(): void;
}
