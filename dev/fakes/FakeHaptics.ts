import type { HapticEffect, Haptics } from '../../src/services/deviceServices';

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect) {
    this.playedEffects.push(effect);
  }
}
