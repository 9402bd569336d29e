import { secondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getMaxVolume } from '../domain/sound/volume';
import type { StateContext } from '../state/StateContext';
import { createOutputConfig } from './createOutputConfig';
import { AudioDevice } from './engine/AudioDevice';
import { getMusicPath } from './engine/OutputConfig';
import { PlaybackEngine } from './engine/PlaybackEngine';
import type { Playback } from './Playback';
import {
  type FailureReason,
  isPlayingOrStarting,
  type PauseReason,
  type PlaybackRequest,
  type PlaybackSource,
  type PlaybackState,
} from './PlaybackState';
import { SessionRecorder } from './SessionRecorder';
import { capVolumes, isLouderNoise } from './sourceVolume';

const STOPPED_STATE: PlaybackState = { status: 'stopped', request: null };

/** Each song event must be answered with `updateSource`, `stop` or `failPlayback`. */
interface ControllerListener {
  onSongEnded(): void;
  onSongUnplayable(): void;
  /** Called after each song, and once per minute of uninterrupted sound. */
  onCheckpoint(): void;
}

/**
 * The playback state machine. A command instructs the engine before it writes
 * to storage, so that saving a long history never delays a fade.
 */
export class PlaybackController implements Playback {
  readonly stateStore = createStore<PlaybackState>(() => STOPPED_STATE);
  private readonly engine: PlaybackEngine;
  private readonly recorder: SessionRecorder;

  constructor(
    private readonly context: StateContext,
    listener: ControllerListener,
  ) {
    const saveCheckpoint = () => {
      listener.onCheckpoint();
      this.recorder.saveCheckpoint();
    };
    this.engine = new PlaybackEngine(
      new AudioDevice(context.services),
      {
        onStarted: () =>
          this.updateState(request => ({ status: 'playing', request })),
        onAudioUnavailable: () => this.reportFailure('audioUnavailable'),
        onTimerEnded: () => this.stop(),
        onSongUnplayable: () => listener.onSongUnplayable(),
        onSongEnded: () => {
          listener.onSongEnded();
          saveCheckpoint();
        },
        onCheckpoint: saveCheckpoint,
      },
      context.services.logger,
    );
    this.recorder = new SessionRecorder(context, () =>
      this.engine.getAudibleSec(),
    );
  }

  // The `Playback` commands are arrow functions so that they can be passed as callbacks.

  play = (request: PlaybackRequest): void => {
    const currentSource = this.stateStore.getState().request?.source;
    // A crossfade would reach the higher level too quickly, so fade in from silence.
    if (currentSource && isLouderNoise(request.source, currentSource)) {
      this.engine.pause();
    }
    const state = this.startOutput(request);
    if (request.source.kind === 'music') {
      this.engine.seekMusic(0);
    }
    this.restartTimer(request.timerMin);
    this.recorder.start(request);
    this.setState(state);
  };

  updateSource = (source: PlaybackSource): void => {
    this.checkOutput();
    const state = this.stateStore.getState();
    if (state.status === 'stopped') {
      return;
    }
    const request = this.capRequest({ ...state.request, source });
    const isOtherFile =
      getMusicPath(source) !== getMusicPath(state.request.source);
    let nextState: PlaybackState = { ...state, request };
    if (isPlayingOrStarting(state)) {
      nextState = this.startOutput(request);
    } else if (
      isOtherFile &&
      state.status === 'failed' &&
      state.reason === 'unplayableFile'
    ) {
      // The failure must not show under the name of another song.
      nextState = { status: 'paused', request, reason: 'user' };
    }
    if (isOtherFile) {
      this.engine.seekMusic(0);
    }
    this.recorder.setSource(source);
    this.setState(nextState);
  };

  setTimer = (timerMin: number | null): void => {
    const state = this.stateStore.getState();
    if (state.status !== 'stopped') {
      this.restartTimer(timerMin);
      this.setState({ ...state, request: { ...state.request, timerMin } });
    }
  };

  pause = (): void => {
    this.pauseWithReason('user');
  };

  resume = (): void => {
    const { request } = this.stateStore.getState();
    if (request) {
      const state = this.startOutput(request);
      this.recorder.resume();
      this.setState(state);
    }
  };

  stop = (): void => {
    if (this.stateStore.getState().status === 'stopped') {
      return;
    }
    this.engine.stop();
    this.restartTimer(null);
    this.recorder.finish();
    this.setState(STOPPED_STATE);
  };

  getRemainingSec = (): number | null => this.engine.getRemainingSec();

  getMusicPositionSec = (): number => this.engine.getMusicPositionSec();

  seekMusic = (positionSec: number): void =>
    this.engine.seekMusic(Math.max(positionSec, 0));

  saveSessionCheckpoint = (): void => this.recorder.saveCheckpoint();

  /** Pauses. After an interruption or a device failure, it cancels the automatic resume. */
  pauseWithReason(reason: PauseReason): void {
    const state = this.stateStore.getState();
    if (reason !== 'user') {
      // Also cuts the fade-out of a sound that was just paused or stopped.
      this.engine.silenceImmediately();
    } else if (isPlayingOrStarting(state)) {
      this.engine.pause();
    }
    if (
      isPlayingOrStarting(state) ||
      this.isInterrupted() ||
      this.isAudioUnavailable()
    ) {
      this.recorder.pause();
      this.updateState(request => ({ status: 'paused', request, reason }));
    }
  }

  /** Releases the audio session, and keeps the request so that `resume` can retry it. */
  failPlayback(reason: FailureReason): void {
    this.engine.stop();
    this.reportFailure(reason);
  }

  /** Turns a stream that has stopped under a sound into the status `failed`, from which `PlaybackRecovery` resumes. */
  checkOutput(): void {
    if (!this.engine.isStalled()) {
      return;
    }
    this.engine.silenceImmediately();
    if (isPlayingOrStarting(this.stateStore.getState())) {
      this.reportFailure('audioUnavailable');
    }
  }

  isAudioUnavailable(): boolean {
    const state = this.stateStore.getState();
    return state.status === 'failed' && state.reason === 'audioUnavailable';
  }

  isInterrupted(): boolean {
    const state = this.stateStore.getState();
    return state.status === 'paused' && state.reason === 'interruption';
  }

  setDucked(isDucked: boolean): void {
    this.engine.setDucked(isDucked);
  }

  /** Applies the current settings and calibration to the playing sound. */
  refreshOutput(): void {
    this.checkOutput();
    if (isPlayingOrStarting(this.stateStore.getState())) {
      this.resume();
    }
  }

  /** Keeps the audio session, since `PlaybackRecovery` may retry. */
  private reportFailure(reason: FailureReason): void {
    this.recorder.pause();
    this.updateState(request => ({ status: 'failed', request, reason }));
  }

  private startOutput(uncappedRequest: PlaybackRequest): PlaybackState {
    const request = this.capRequest(uncappedRequest);
    const config = createOutputConfig(request, this.context.store.getState());
    return { status: this.engine.play(config), request };
  }

  /** The state holds capped volumes, so lifting the cap never raises the level by itself. */
  private capRequest(request: PlaybackRequest): PlaybackRequest {
    return capVolumes(
      request,
      getMaxVolume(this.context.store.getState().settings),
    );
  }

  private restartTimer(timerMin: number | null): void {
    this.engine.setRemainingSec(
      timerMin === null ? null : timerMin * secondsInMinute,
    );
  }

  private updateState(
    createState: (request: PlaybackRequest) => PlaybackState,
  ): void {
    const { request } = this.stateStore.getState();
    if (request) {
      this.setState(createState(request));
    }
  }

  private setState(state: PlaybackState): void {
    if (!shallow(state, this.stateStore.getState())) {
      this.stateStore.setState(state, true);
    }
  }
}
