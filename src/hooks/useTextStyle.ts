import { useWindowDimensions } from 'react-native';
import type { LanguageCode } from '../domain/language';
import {
  type FontWeight,
  getTextStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';
import { useLanguage } from './useLocale';

export interface TextStyleOptions {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Selects the typeface of text that is not in the app's language. */
  language?: LanguageCode;
  /** Overrides the variant's limit on the system text size. */
  maxScale?: number;
}

/**
 * Returns a style that already includes the system text size, so use it with
 * `allowFontScaling={false}`. Android's own limit applies to the font size but
 * not to the line height.
 */
export function useTextStyle({
  variant = 'body',
  weight,
  language,
  maxScale = TEXT_VARIANTS[variant].maxScale,
}: TextStyleOptions = {}) {
  const appLanguage = useLanguage();
  const scale = Math.min(useWindowDimensions().fontScale, maxScale);
  return getTextStyle(language ?? appLanguage, variant, weight, scale);
}
