import { useTranslation } from 'react-i18next';
import type { LanguageCode, LayoutDirection } from '../domain/language';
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
