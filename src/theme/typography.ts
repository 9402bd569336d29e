import type { TextStyle } from 'react-native';
import type { LanguageCode } from '../domain/language';

const FONT_WEIGHTS = {
  regular: { fileSuffix: 'Regular', fontWeight: '400' },
  semiBold: { fileSuffix: 'SemiBold', fontWeight: '600' },
  bold: { fileSuffix: 'Bold', fontWeight: '700' },
} as const;
export type FontWeight = keyof typeof FONT_WEIGHTS;

/** `maxScale` limits the system text size for text that is large already or has a fixed width. */
export const TEXT_VARIANTS = {
  display: { fontSize: 46, lineHeight: 56, weight: 'bold', maxScale: 1.2 },
  title: { fontSize: 30, lineHeight: 38, weight: 'bold', maxScale: 1.4 },
  section: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.7 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: 'semiBold', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  tab: { fontSize: 12, lineHeight: 16, weight: 'semiBold', maxScale: 1.2 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

interface Typeface {
  /** The prefix of the files in assets/fonts, or null for the system font. */
  familyName: string | null;
  /** Phones clip a tall script when this is below the font's own line height. */
  minLineHeightEm: number;
  /** Room above the first line, for letters that rise beyond it. */
  paddingTopEm?: number;
  largeVariantScale?: number;
}

const LATIN: Typeface = { familyName: 'NunitoSans', minLineHeightEm: 1.2 };
const SYSTEM_CJK: Typeface = { familyName: null, minLineHeightEm: 1.4 };

const TYPEFACES: Record<LanguageCode, Typeface> = {
  en: LATIN,
  es: LATIN,
  fr: LATIN,
  vi: { ...LATIN, minLineHeightEm: 1.4 },
  pa: { familyName: 'NotoSansGurmukhi', minLineHeightEm: 1.5 },
  ar: {
    familyName: 'NotoSansArabic',
    minLineHeightEm: 2.15,
    largeVariantScale: 0.88,
  },
  ur: {
    familyName: 'NotoNastaliqUrdu',
    minLineHeightEm: 2.55,
    paddingTopEm: 0.2,
    largeVariantScale: 0.82,
  },
  zh: SYSTEM_CJK,
  ja: SYSTEM_CJK,
};

/** The variants whose size may shrink to leave room for the content. */
export function isLargeVariant(variant: TextVariant): boolean {
  return variant === 'display' || variant === 'title';
}

export function getTextStyle(
  language: LanguageCode,
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
  scale = 1,
): TextStyle & { fontSize: number; lineHeight: number } {
  // `display` holds only numbers and the app's name.
  const typeface = variant === 'display' ? LATIN : TYPEFACES[language];
  const {
    familyName,
    minLineHeightEm,
    paddingTopEm,
    largeVariantScale = 1,
  } = typeface;
  const { fileSuffix, fontWeight } = FONT_WEIGHTS[weight];
  const totalScale = scale * (isLargeVariant(variant) ? largeVariantScale : 1);
  const fontSize = TEXT_VARIANTS[variant].fontSize * totalScale;
  const lineHeight = TEXT_VARIANTS[variant].lineHeight * totalScale;
  return {
    // Each bundled weight is its own family; with `fontWeight` too, Android uses the system font.
    ...(familyName
      ? { fontFamily: `${familyName}-${fileSuffix}` }
      : { fontWeight }),
    fontSize,
    lineHeight: Math.round(Math.max(lineHeight, fontSize * minLineHeightEm)),
    paddingTop: paddingTopEm && paddingTopEm * fontSize,
  };
}
