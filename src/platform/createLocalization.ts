import type { I18nManager } from 'react-native';
import type * as Localize from 'react-native-localize';
import { LANGUAGE_CODES } from '../domain/language';
import type { Localization } from '../services/Localization';

/** Android saves the direction asynchronously, and its restart kills the process. */
const RESTART_DELAY_MS = 400;

interface LocalizationLibraries {
  localize: Pick<
    typeof Localize,
    'findBestLanguageTag' | 'getCountry' | 'uses24HourClock'
  >;
  i18nManager: Pick<typeof I18nManager, 'isRTL' | 'allowRTL' | 'forceRTL'>;
  restartApp(): void;
}

export function createLocalization({
  localize,
  i18nManager,
  restartApp,
}: LocalizationLibraries): Localization {
  return {
    getDeviceLanguage: () =>
      localize.findBestLanguageTag(LANGUAGE_CODES)?.languageTag ?? 'en',
    getRegionCode: () => localize.getCountry(),
    uses24HourClock: () => localize.uses24HourClock(),
    getLayoutDirection: () => (i18nManager.isRTL ? 'rtl' : 'ltr'),
    restartWithDirection(direction) {
      const isRtl = direction === 'rtl';
      // allowRTL(false) overrides a right-to-left phone language; forceRTL(true) a left-to-right one.
      i18nManager.allowRTL(isRtl);
      i18nManager.forceRTL(isRtl);
      setTimeout(() => restartApp(), RESTART_DELAY_MS);
    },
  };
}
