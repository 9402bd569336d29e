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
  isPlayingOrStarting,
  type PauseReason,
  type PlaybackRequest,
  type PlaybackSource,
  type PlaybackState,
} from './PlaybackState';
import { SessionRecorder } from './SessionRecorder';
import { capVolumes, isLouderNoise } from './sourceVolume';

const STOPPED_STATE: PlaybackState = { status: 'stopped', request: null };

/**
 * The playback state machine. A command instructs the engine before it writes
 * to storage, so that saving a long history never delays a fade.
 */
export class PlaybackController implements Playback {
  readonly stateStore = createStore<PlaybackState>(() => STOPPED_STATE);
  private readonly engine: PlaybackEngine;
  private readonly recorder: SessionRecorder;

  constructor(private readonly context: StateContext) {
    this.engine = new PlaybackEngine(
      new AudioDevice(context.services),
      {
        onStarted: () =>
          this.updateState(request => ({ status: 'playing', request })),
        onFailed: reason =>
          this.updateState(request => ({ status: 'failed', request, reason })),
        onFinished: () => this.stop(),
        onCheckpoint: () => this.recorder.saveCheckpoint(),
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
    this.engine.seekMusic(0);
    this.restartTimer(request.timerMin);
    this.recorder.start(request);
    this.setState(state);
  };

  updateSource = (source: PlaybackSource): void => {
    const state = this.stateStore.getState();
    if (state.status === 'stopped') {
      return;
    }
    const request = { ...state.request, source };
    const nextState = isPlayingOrStarting(state)
      ? this.startOutput(request)
      : { ...state, request: this.capRequest(request) };
    if (getMusicPath(source) !== getMusicPath(state.request.source)) {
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
      this.setState(this.startOutput(request));
    }
  };

  stop = (): void => {
    if (this.stateStore.getState().status === 'stopped') {
      return;
    }
    this.engine.stop();
    this.engine.seekMusic(0);
    this.restartTimer(null);
    this.recorder.finish();
    this.setState(STOPPED_STATE);
  };

  getRemainingSec = (): number | null => this.engine.getRemainingSec();

  getMusicPositionSec = (): number => this.engine.getMusicPositionSec();

  seekMusic = (positionSec: number): void =>
    this.engine.seekMusic(Math.max(positionSec, 0));

  saveSessionCheckpoint = (): void => this.recorder.saveCheckpoint();

  /** Pauses, or replaces the reason of an interruption so that its end resumes nothing. */
  pauseWithReason(reason: PauseReason): void {
    const state = this.stateStore.getState();
    if (reason !== 'user') {
      // Also cuts the fade-out of a sound that was just paused or stopped.
      this.engine.silenceImmediately();
    } else if (isPlayingOrStarting(state)) {
      this.engine.pause();
    }
    if (isPlayingOrStarting(state) || this.isInterrupted()) {
      this.recorder.saveCheckpoint();
      this.updateState(request => ({ status: 'paused', request, reason }));
    }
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
    if (isPlayingOrStarting(this.stateStore.getState())) {
      this.resume();
    }
  }

  /** Continues on a new audio context if the device's stream has failed. */
  recoverOutput(): void {
    if (this.engine.isStalled()) {
      this.engine.silenceImmediately();
      this.refreshOutput();
    }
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
