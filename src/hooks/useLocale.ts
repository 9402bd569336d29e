import { createContext, useContext } from 'react';
import type { LanguageCode, LayoutDirection } from '../domain/language';
import type { Formatters } from '../i18n/createFormatters';
import { useServices } from './useServices';

interface Locale {
  language: LanguageCode;
  formatters: Formatters;
}

export const LocaleContext = createContext<Locale | null>(null);

function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale requires a LocaleProvider');
  }
  return locale;
}

export function useLanguage(): LanguageCode {
  return useLocale().language;
}

export function useLayoutDirection(): LayoutDirection {
  return useServices().localization.getLayoutDirection();
}

export function useIsRtl(): boolean {
  return useLayoutDirection() === 'rtl';
}

/** Returns the same object until the language changes. */
export function useFormatters(): Formatters {
  return useLocale().formatters;
}
