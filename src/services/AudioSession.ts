import type { Unsubscribe } from './deviceServices';

export type AudioSessionEvent =
  | { type: 'interruptionBegan' }
  /** Also ends ducking. The system may never send it when another app keeps playing. */
  | { type: 'interruptionEnded'; shouldResume: boolean }
  | { type: 'duckingBegan' }
  | { type: 'headphonesDisconnected' }
  /** The device's stream has closed and could not be reopened. */
  | { type: 'outputLost' };

/** The app's claim on the output: the audio session on iOS, audio focus on Android. */
export interface AudioSession {
  /** Rejects when the system refuses, as it does during a call. */
  activate(shouldMixWithOtherAudio: boolean): Promise<void>;
  deactivate(): Promise<void>;
  addEventListener(listener: (event: AudioSessionEvent) => void): Unsubscribe;
}

/** The device that sound plays through. */
export interface AudioRoute {
  hasHeadphones(): Promise<boolean>;
  /** Reports every change of output device, also while nothing plays. */
  addDeviceChangeListener(listener: () => void): Unsubscribe;
  addSystemVolumeListener(listener: () => void): Unsubscribe;
}
