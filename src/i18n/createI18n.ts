// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import {
  type LanguageCode,
  LANGUAGES,
  resolveLanguage,
} from '../domain/language';
import { getNumberFormat } from './intlCache';
import { loadTranslation } from './loadTranslation';

/** `regionCode` selects the number and date formats. */
export function createI18n(language: LanguageCode, regionCode: string): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: {},
    initAsync: false,
    // Every language is complete, so only the active one is loaded.
    fallbackLng: false,
    interpolation: { escapeValue: false },
  });
  // The built-in format constructs a new Intl.NumberFormat for every distinct value.
  i18n.services.formatter?.add('number', value =>
    getNumberFormat(i18n.language, {}).format(value),
  );
  activateLanguage(i18n, language, regionCode);
  return i18n;
}

export function activateLanguage(
  i18n: I18n,
  language: LanguageCode,
  regionCode: string,
): void {
  i18n.addResourceBundle(language, 'translation', loadTranslation(language));
  i18n.changeLanguage(`${LANGUAGES[language].tag}-${regionCode}`);
}

export function getActiveLanguage(i18n: I18n): LanguageCode {
  return resolveLanguage(i18n.language, 'en');
}
