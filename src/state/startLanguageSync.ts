import { resolveLanguage } from '../domain/language';
import { activateLanguage, getActiveLanguage } from '../i18n/createI18n';
import type { StateContext } from './StateContext';

/** Keeps the active language equal to the stored one, or to the phone's by default. */
export function startLanguageSync({
  store,
  services,
  i18n,
}: StateContext): void {
  const { appLifecycle, localization } = services;

  function syncLanguage() {
    const language = resolveLanguage(
      store.getState().profile.locale,
      localization.getDeviceLanguage(),
    );
    if (language !== getActiveLanguage(i18n)) {
      activateLanguage(i18n, language, localization.getRegionCode());
    }
  }

  appLifecycle.addChangeListener(syncLanguage);
  store.subscribe((data, previousData) => {
    if (data.profile.locale !== previousData.profile.locale) {
      syncLanguage();
    }
  });
}
