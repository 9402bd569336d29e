import type { LanguageCode, LayoutDirection } from '../domain/language';

export interface Localization {
  /** Returns the best supported match for the phone's preferred languages. */
  getDeviceLanguage(): LanguageCode;
  /** Returns an ISO 3166-1 alpha-2 code, such as `US`. */
  getRegionCode(): string;
  uses24HourClock(): boolean;
  /** Returns the direction of the running process; only a restart changes it. */
  getLayoutDirection(): LayoutDirection;
  restartWithDirection(direction: LayoutDirection): void;
}
