import { StyleSheet, View } from 'react-native';
import type { LanguageCode } from '../../domain/language';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../text/AppText';

export interface RowTextProps {
  title: string;
  subtitle?: string;
  titleLanguage?: LanguageCode;
}

/** A title above a subtitle, filling the free width of a row. */
export function RowText({ title, subtitle, titleLanguage }: RowTextProps) {
  return (
    <View style={styles.container}>
      <AppText variant="heading" language={titleLanguage}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xxs },
});
