/** Removes the listener that the returning call added. */
export type Unsubscribe = () => void;

export interface AppLifecycle {
  isInForeground(): boolean;
  addChangeListener(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Returns whether the app is in the foreground with no system sheet over it. */
  isActive(): boolean;
  /** Calls `listener` whenever `isActive` may have changed. */
  addActiveListener(listener: () => void): Unsubscribe;
}

export interface Clock {
  getNow(): Date;
  /** Calls `listener` at the start of each minute while JavaScript timers run. */
  addTickListener(listener: () => void): Unsubscribe;
}

export type HapticEffect = 'light' | 'medium' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

/** Synchronous persistent storage. A write that fails throws. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  addChangeListener(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Prevents the display from turning off between `acquire` and `release`. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}

/** Opens other apps. Each call rejects when the phone has no app for it. */
export interface SystemLinks {
  /** Opens a web address, or the dialer for a `tel:` URL. */
  openUrl(url: string): Promise<void>;
  /** Null on iOS, which has no battery setting per app. */
  openBatterySettings: (() => Promise<void>) | null;
}
