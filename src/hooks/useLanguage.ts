import { useTranslation } from 'react-i18next';
import type { LanguageCode } from '../domain/language';
import { getActiveLanguage } from '../i18n/createI18n';

export function useLanguage(): LanguageCode {
  return getActiveLanguage(useTranslation().i18n);
}
