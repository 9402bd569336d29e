import type { Unsubscribe } from './deviceServices';

export interface LockScreenContent {
  title: string;
  subtitle: string;
  isPlaying: boolean;
}

export type LockScreenCommand = 'play' | 'pause' | 'stop';

/** On Android, the controls also hold the foreground service that keeps the process alive. */
export interface LockScreenControls {
  show(content: LockScreenContent): void;
  hide(): void;
  addCommandListener(
    listener: (command: LockScreenCommand) => void,
  ): Unsubscribe;
}
