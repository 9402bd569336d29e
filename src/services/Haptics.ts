export type HapticEffect = 'light' | 'medium' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
