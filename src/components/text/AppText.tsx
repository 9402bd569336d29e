import { Text, type TextProps, useWindowDimensions } from 'react-native';
import { useLayoutDirection } from '../../hooks/useLocale';
import { usePaletteColor } from '../../hooks/usePalette';
import { type TextStyleOptions, useTextStyle } from '../../hooks/useTextStyle';
import { colors } from '../../theme/colors';
import { useWordFit } from './useWordFit';

interface AppTextProps
  extends
    Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'onLayout'>,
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
  const textColor = usePaletteColor(color, 'textPrimary');
  const isEnlarged = useWindowDimensions().fontScale > 1;
  const { fontSize, lineHeight } = scaledStyle;
  const { scale, handleLayout } = useWordFit(
    textProps.children,
    fontSize,
    lineHeight,
  );
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        scaledStyle,
        scale < 1 && {
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
        { color: textColor, textAlign: align, writingDirection },
        style,
      ]}
      onLayout={isEnlarged ? handleLayout : undefined}
    />
  );
}
