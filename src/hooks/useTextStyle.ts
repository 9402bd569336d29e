import { useWindowDimensions } from 'react-native';
import type { LanguageCode } from '../domain/language';
import {
  type FontWeight,
  getTextStyle,
  isLargeVariant,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';
import { useLanguage } from './useLocale';

/** Large variants shrink in proportion on a narrower window. */
const FULL_SIZE_WIDTH = 375;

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
  const { fontScale, width } = useWindowDimensions();
  const widthScale = isLargeVariant(variant)
    ? Math.min(width / FULL_SIZE_WIDTH, 1)
    : 1;
  const scale = Math.min(fontScale, maxScale) * widthScale;
  return getTextStyle(language ?? appLanguage, variant, weight, scale);
}
