import { LANGUAGE_CODES } from '../../src/domain/language';
import { getTextStyle } from '../../src/theme/typography';

const FONT_WEIGHTS = ['regular', 'semiBold', 'bold'] as const;

/** Registers the fonts that the native projects bundle. The browser fetches each on first use. */
export function registerFonts(): void {
  const textFamilies = LANGUAGE_CODES.flatMap(language =>
    FONT_WEIGHTS.flatMap(
      weight => getTextStyle(language, 'body', weight).fontFamily ?? [],
    ),
  );
  for (const family of new Set(['Ionicons', ...textFamilies])) {
    document.fonts.add(new FontFace(family, `url(/${family}.ttf)`));
  }
}
