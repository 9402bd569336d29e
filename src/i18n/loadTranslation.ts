import type { LanguageCode } from '../domain/language';

export function loadTranslation(_language: LanguageCode): object {
  return require('./locales/en').translation;
}
