import { useTranslation } from 'react-i18next';
import type { LanguageCode, LayoutDirection } from '../domain/language';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { getActiveLanguage } from '../i18n/createI18n';
import { useServices } from './useServices';

export function useLanguage(): LanguageCode {
  return getActiveLanguage(useTranslation().i18n);
}

export function useLayoutDirection(): LayoutDirection {
  return useServices().localization.getLayoutDirection();
}

export function useIsRtl(): boolean {
  return useLayoutDirection() === 'rtl';
}

export function useFormatters(): Formatters {
  return createFormatters(useTranslation().i18n, useServices().localization);
}
