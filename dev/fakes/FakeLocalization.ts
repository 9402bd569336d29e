import {
  type LanguageCode,
  LANGUAGES,
  type LayoutDirection,
} from '../../src/domain/language';
import type { Localization } from '../../src/services/Localization';

export class FakeLocalization implements Localization {
  regionCode = 'US';
  layoutDirection: LayoutDirection;
  restartCount = 0;

  constructor(public deviceLanguage: LanguageCode) {
    this.layoutDirection = LANGUAGES[deviceLanguage].direction;
  }

  getDeviceLanguage() {
    return this.deviceLanguage;
  }

  getRegionCode() {
    return this.regionCode;
  }

  uses24HourClock() {
    return false;
  }

  getLayoutDirection() {
    return this.layoutDirection;
  }

  restartWithDirection(direction: LayoutDirection) {
    this.layoutDirection = direction;
    this.restartCount += 1;
  }
}
