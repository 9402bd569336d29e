import type { HapticEffect, Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect) {
    this.playedEffects.push(effect);
  }
}
