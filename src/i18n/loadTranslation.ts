import type { LanguageCode } from '../domain/language';

// A module is evaluated at its first `require`, so unused languages cost nothing at launch.
const TRANSLATION_LOADERS: Record<LanguageCode, () => object> = {
  en: () => require('./locales/en/translation.json'),
  es: () => require('./locales/es/translation.json'),
  fr: () => require('./locales/fr/translation.json'),
  pa: () => require('./locales/pa/translation.json'),
  ar: () => require('./locales/ar/translation.json'),
  ur: () => require('./locales/ur/translation.json'),
  zh: () => require('./locales/zh/translation.json'),
  ja: () => require('./locales/ja/translation.json'),
  vi: () => require('./locales/vi/translation.json'),
};

export function loadTranslation(language: LanguageCode): object {
  return TRANSLATION_LOADERS[language]();
}
