import type { ScreenWakeLock } from '../../src/services/deviceServices';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isHeld = false;

  acquire() {
    this.isHeld = true;
  }

  release() {
    this.isHeld = false;
  }
}
