import { Dimensions } from 'react-native';
import { LANGUAGE_CODES } from '../../src/domain/language';
import {
  getTextStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../src/theme/typography';

/** Scales text as a phone's text size setting does. The web renderer has no such setting. */
export function emulateFontScale(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  for (const language of LANGUAGE_CODES) {
    for (const variant of Object.keys(TEXT_VARIANTS) as TextVariant[]) {
      const { fontSize, lineHeight } = getTextStyle(language, variant);
      const scale = Math.min(fontScale, TEXT_VARIANTS[variant].maxScale);
      styleSheet.insertRule(
        `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
          font-size: ${fontSize * scale}px !important;
          line-height: ${lineHeight * scale}px !important;
        }`,
      );
    }
  }
  document.adoptedStyleSheets.push(styleSheet);

  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
