import { type TurboModule, TurboModuleRegistry } from 'react-native';

/**
 * Implemented by WakeTimerModule.kt. React Native stops JavaScript timers when
 * the activity pauses, and without an audio stream the CPU sleeps too.
 */
export interface Spec extends TurboModule {
  waitForDelay(delayMs: number): Promise<void>;
}

/** Null on iOS. */
export const NativeWakeTimer = TurboModuleRegistry.get<Spec>('WakeTimer');
