import { Text, type TextProps } from 'react-native';
import type { LanguageCode } from '../domain/language';
import { useLanguage, useLayoutDirection } from '../hooks/useLocale';
import { colors } from '../theme/colors';
import {
  type FontWeight,
  getTextStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  align?: 'center';
  /** Selects the typeface of text that is not in the app's language. */
  language?: LanguageCode;
}

export function AppText({
  variant = 'body',
  weight,
  color = colors.textPrimary,
  align,
  language,
  style,
  ...textProps
}: AppTextProps) {
  const appLanguage = useLanguage();
  const writingDirection = useLayoutDirection();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        getTextStyle(language ?? appLanguage, variant, weight),
        { color, textAlign: align, writingDirection },
        style,
      ]}
      {...textProps}
    />
  );
}
