import type { Unsubscribe } from './Unsubscribe';

/** The device that sound plays through. */
export interface AudioRoute {
  hasHeadphones(): Promise<boolean>;
  /** Reports every change of output device, also while nothing plays. */
  addDeviceChangeListener(listener: () => void): Unsubscribe;
  addSystemVolumeListener(listener: () => void): Unsubscribe;
}
