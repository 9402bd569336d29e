import type { Unsubscribe } from './deviceServices';

export interface LockScreenContent {
  title: string;
  subtitle: string;
  isPlaying: boolean;
  /** Whether previous and next are offered. */
  canSkip: boolean;
}

export type LockScreenCommand =
  'play' | 'pause' | 'stop' | 'previousTrack' | 'nextTrack';

/** The names of Android's buttons and notification channel. iOS names its own. */
export type LockScreenLabels = Record<LockScreenCommand | 'channel', string>;

/** On Android, the controls also hold the foreground service that keeps the process alive. */
export interface LockScreenControls {
  show(content: LockScreenContent, labels: LockScreenLabels): void;
  hide(): void;
  addCommandListener(
    listener: (command: LockScreenCommand) => void,
  ): Unsubscribe;
}
