import { Text, type TextProps } from 'react-native';
import { useLayoutDirection } from '../../hooks/useLocale';
import { type TextStyleOptions, useTextStyle } from '../../hooks/useTextStyle';
import { colors } from '../../theme/colors';

interface AppTextProps
  extends
    Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>,
    TextStyleOptions {
  color?: string;
  align?: 'center';
}

export function AppText({
  variant,
  weight,
  language,
  maxScale,
  color = colors.textPrimary,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const scaledStyle = useTextStyle({ variant, weight, language, maxScale });
  const writingDirection = useLayoutDirection();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        scaledStyle,
        { color, textAlign: align, writingDirection },
        style,
      ]}
    />
  );
}
