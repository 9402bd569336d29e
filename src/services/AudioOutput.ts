import type { AudioNode, AudioNodeFactory } from './AudioNodeFactory';

/** A music file that is decoded while it plays. It can be started once. */
export interface MusicStream {
  /** May be disconnected and reconnected while the file plays. */
  readonly output: AudioNode;
  /** `onEnded` reports the end of the file, which a looping stream never reaches. */
  start(onEnded: () => void): void;
  /** Stops decoding at `timeSec`, without calling `onEnded`. */
  stop(timeSec: number): void;
  getPositionSec(): number;
  seek(positionSec: number): void;
  setLooping(isLooping: boolean): void;
  close(): void;
}

export interface AudioOutputContext extends AudioNodeFactory {
  /** False once suspended or closed, and after the device's stream has failed. */
  isRunning(): boolean;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  close(): Promise<void>;
  /** Resolves to null when the file cannot be decoded. */
  openMusicStream(path: string): Promise<MusicStream | null>;
}

export interface AudioOutput {
  createContext(): AudioOutputContext;
  /** Resolves to null when the file cannot be decoded. */
  readMusicDurationSec(path: string): Promise<number | null>;
  /** Resolves after `delaySec`, also on a locked phone with no context running. */
  waitForDelay(delaySec: number): Promise<void>;
}
