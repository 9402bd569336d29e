import type { LanguageCode } from '../domain/language';

// A module is evaluated at its first `require`, so unused languages cost nothing at launch.
const LOCALE_LOADERS: Record<LanguageCode, () => { translation: object }> = {
  en: () => require('./locales/en'),
  es: () => require('./locales/es'),
  fr: () => require('./locales/fr'),
  pa: () => require('./locales/pa'),
  ar: () => require('./locales/ar'),
  ur: () => require('./locales/ur'),
  zh: () => require('./locales/zh'),
  ja: () => require('./locales/ja'),
  vi: () => require('./locales/vi'),
};

export function loadTranslation(language: LanguageCode): object {
  return LOCALE_LOADERS[language]().translation;
}
