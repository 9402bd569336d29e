import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import type { TextStyleOptions } from '../../hooks/useTextStyle';
import { AppText } from '../text/AppText';

interface CountdownTextProps extends Pick<
  TextStyleOptions,
  'variant' | 'weight'
> {
  remainingSec: number;
  color?: string;
}

/** The digits inside a ring. The ring has a fixed size, so they use the Latin metrics and do not grow. */
export function CountdownText({
  remainingSec,
  ...textProps
}: CountdownTextProps) {
  const { formatTimecode } = useFormatters();
  return (
    <AppText
      {...textProps}
      role="timer"
      language="en"
      maxScale={1}
      style={styles.digits}
    >
      {formatTimecode(remainingSec)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
