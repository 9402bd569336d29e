import type { LanguageCode } from '../domain/language';

// A module is evaluated at its first `require`, so unused languages cost nothing at launch.
const TRANSLATION_LOADERS: Record<LanguageCode, () => object> = {
  en: () => require('./locales/en').translation,
  es: () => require('./locales/es').translation,
  fr: () => require('./locales/fr').translation,
  pa: () => require('./locales/pa').translation,
  ar: () => require('./locales/ar').translation,
  ur: () => require('./locales/ur').translation,
  zh: () => require('./locales/zh').translation,
  ja: () => require('./locales/ja').translation,
  vi: () => require('./locales/vi').translation,
};

export function loadTranslation(language: LanguageCode): object {
  return TRANSLATION_LOADERS[language]();
}
