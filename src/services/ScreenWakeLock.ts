/** Prevents the display from turning off between `acquire` and `release`. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}
