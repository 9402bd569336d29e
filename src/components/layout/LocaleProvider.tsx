import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LocaleContext } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { createFormatters } from '../../i18n/createFormatters';
import { getActiveLanguage } from '../../i18n/createI18n';

/** Subscribes to the language once for all texts, because each `useTranslation` copies the i18next instance. */
export function LocaleProvider({ children }: PropsWithChildren) {
  // `i18n` is a new copy after each change of language.
  const { i18n } = useTranslation();
  const { localization } = useServices();
  const locale = useMemo(
    () => ({
      language: getActiveLanguage(i18n),
      formatters: createFormatters(i18n, localization),
    }),
    [i18n, localization],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
