import type { Logger } from '../../services/Logger';
import type { AudioDevice } from './AudioDevice';
import {
  canUpdateInPlace,
  getMusicPath,
  type OutputConfig,
} from './OutputConfig';
import { Player, type PlayerListener } from './Player';

/**
 * No method is called synchronously from an engine command. After a failure or the
 * end of a song the engine is silent but keeps the audio session, which iOS would
 * not grant again in the background, so the listener must call `play` or `stop`.
 */
interface EngineListener extends PlayerListener {
  onStarted(): void;
  onAudioUnavailable(): void;
  onSongUnplayable(): void;
}

type StartingState = { status: 'starting'; config: OutputConfig };

type EngineState =
  | { status: 'stopped' | 'paused' | 'songEnded' }
  | StartingState
  | { status: 'playing'; config: OutputConfig; player: Player };

/**
 * Turns commands into sound. No node exists while it is paused or stopped:
 * audible time, the timer and the music position are kept as numbers, so any
 * context, old or new, can continue from them.
 */
export class PlaybackEngine {
  private state: EngineState = { status: 'stopped' };
  private readonly fadingPlayers = new Set<Player>();
  /** The audible time of all players before the current one. */
  private pastAudibleSec = 0;
  /** The value of `getAudibleSec()` at which the timer runs out. */
  private timerEndSec: number | null = null;
  private musicPositionSec = 0;

  constructor(
    private readonly device: AudioDevice,
    private readonly listener: EngineListener,
    private readonly logger: Logger,
  ) {}

  /** Makes `config` audible. After `'starting'`, the listener reports the outcome. */
  play(config: OutputConfig): 'starting' | 'playing' {
    const { state } = this;
    if (state.status === 'starting' && canUpdateInPlace(state.config, config)) {
      state.config = config;
      return 'starting';
    }
    if (
      state.status === 'playing' &&
      canUpdateInPlace(state.config, config) &&
      this.tryUpdatePlayer(state.player, config)
    ) {
      state.config = config;
      return 'playing';
    }
    const startingState: StartingState = { status: 'starting', config };
    this.setState(startingState);
    // A fade-in would cut the first notes of a song that follows another.
    const shouldFadeIn = state.status !== 'songEnded';
    this.startPlayer(startingState, shouldFadeIn).catch(error => {
      this.logger.logError('playback.start', error);
      this.failStart(startingState);
    });
    return 'starting';
  }

  /** Fades out, and keeps the audio session so that lock-screen controls work. */
  pause(): void {
    this.setState({ status: 'paused' });
  }

  /** Cuts all sound without a fade, for when the output is lost or has moved to the speaker. */
  silenceImmediately(): void {
    if (this.state.status !== 'stopped') {
      this.pause();
    }
    this.abortFades();
  }

  stop(): void {
    this.setState({ status: 'stopped' });
  }

  /** Returns whether the device's stream has stopped under a playing or fading sound. */
  isStalled(): boolean {
    return [this.player, ...this.fadingPlayers].some(
      player => player && !player.isRendering(),
    );
  }

  /** Returns the total audible time since launch, measured on the audio clock. */
  getAudibleSec(): number {
    return this.pastAudibleSec + (this.player?.getElapsedSec() ?? 0);
  }

  getRemainingSec(): number | null {
    return this.timerEndSec === null
      ? null
      : Math.max(this.timerEndSec - this.getAudibleSec(), 0);
  }

  setRemainingSec(remainingSec: number | null): void {
    this.timerEndSec =
      remainingSec === null ? null : this.getAudibleSec() + remainingSec;
    this.player?.setRemainingSec(remainingSec);
  }

  getMusicPositionSec(): number {
    return this.player?.getMusicPositionSec() ?? this.musicPositionSec;
  }

  seekMusic(positionSec: number): void {
    this.musicPositionSec = positionSec;
    this.player?.seekMusic(positionSec);
  }

  setDucked(isDucked: boolean): void {
    this.player?.setDucked(isDucked);
  }

  private get player(): Player | null {
    return this.state.status === 'playing' ? this.state.player : null;
  }

  /** A later command replaces `this.state`, which cancels this start. */
  private async startPlayer(
    state: StartingState,
    shouldFadeIn: boolean,
  ): Promise<void> {
    const output = await this.device.start(
      state.config.shouldMixWithOtherAudio,
    );
    const musicPath = getMusicPath(state.config.source);
    const musicStream =
      musicPath === null
        ? null
        : await output.context.openMusicStream(musicPath);
    if (this.state !== state) {
      musicStream?.close();
      return;
    }
    if (musicPath !== null && !musicStream) {
      this.pause();
      this.listener.onSongUnplayable();
      return;
    }
    musicStream?.seek(this.musicPositionSec);
    const { config } = state;
    const remainingSec = this.getRemainingSec();
    const player = new Player(
      output,
      { config, remainingSec, musicStream, shouldFadeIn },
      { ...this.listener, onSongEnded: () => this.handleSongEnded() },
    );
    this.state = { status: 'playing', config, player };
    this.listener.onStarted();
  }

  private handleSongEnded(): void {
    this.setState({ status: 'songEnded' });
    this.listener.onSongEnded();
  }

  private failStart(state: StartingState): void {
    if (this.state !== state) {
      return;
    }
    // Closing the context also frees a partly built graph.
    this.silenceImmediately();
    this.listener.onAudioUnavailable();
  }

  /** Returns false when the player must be replaced. */
  private tryUpdatePlayer(player: Player, config: OutputConfig): boolean {
    if (!player.isRendering()) {
      return false;
    }
    try {
      player.update(config);
      return true;
    } catch (error) {
      this.logger.logError('playback.update', error);
      return false;
    }
  }

  private setState(state: EngineState): void {
    const { player } = this;
    this.state = state;
    if (player) {
      this.fadeOutPlayer(player);
    }
    if (this.isStalled()) {
      this.abortFades();
    } else {
      this.releaseIdleDevice();
    }
  }

  private fadeOutPlayer(player: Player): void {
    this.pastAudibleSec += player.getElapsedSec();
    this.musicPositionSec = player.getMusicPositionSec();
    this.fadingPlayers.add(player);
    player.fadeOut(() => {
      player.disconnect();
      this.fadingPlayers.delete(player);
      this.releaseIdleDevice();
    });
  }

  private abortFades(): void {
    this.fadingPlayers.forEach(player => player.disconnect());
    this.fadingPlayers.clear();
    this.device.close();
    this.releaseIdleDevice();
  }

  private releaseIdleDevice(): void {
    const { status } = this.state;
    if (
      this.fadingPlayers.size > 0 ||
      status === 'starting' ||
      status === 'playing'
    ) {
      return;
    }
    this.device.suspend();
    if (status === 'stopped') {
      this.device.releaseSession();
    }
  }
}
