export const LANGUAGE_CODES = [
  'en',
  'es',
  'fr',
  'pa',
  'ar',
  'ur',
  'zh',
  'ja',
  'vi',
] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export type LayoutDirection = 'ltr' | 'rtl';

/** The value of `Profile.locale` that follows the phone's language. */
export const SYSTEM_LOCALE = 'system';

interface Language {
  nativeName: string;
  /** BCP 47 tag, with the script where a region could imply another one. */
  tag: string;
  direction: LayoutDirection;
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { nativeName: 'English', tag: 'en', direction: 'ltr' },
  es: { nativeName: 'Español', tag: 'es', direction: 'ltr' },
  fr: { nativeName: 'Français', tag: 'fr', direction: 'ltr' },
  pa: { nativeName: 'ਪੰਜਾਬੀ', tag: 'pa-Guru', direction: 'ltr' },
  ar: { nativeName: 'العربية', tag: 'ar', direction: 'rtl' },
  ur: { nativeName: 'اردو', tag: 'ur', direction: 'rtl' },
  zh: { nativeName: '简体中文', tag: 'zh-Hans', direction: 'ltr' },
  ja: { nativeName: '日本語', tag: 'ja', direction: 'ltr' },
  vi: { nativeName: 'Tiếng Việt', tag: 'vi', direction: 'ltr' },
};

/** Returns the supported language of `locale` (`fr`, `fr-CA`), or `fallbackLanguage`. */
export function resolveLanguage(
  locale: string,
  fallbackLanguage: LanguageCode,
): LanguageCode {
  const [primarySubtag] = locale.toLowerCase().split(/[-_]/);
  return (
    LANGUAGE_CODES.find(code => code === primarySubtag) ?? fallbackLanguage
  );
}
