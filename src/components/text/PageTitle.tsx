import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
}

/** The large centered title at the top of a screen's content. */
export function PageTitle({ title, subtitle }: PageTitleProps) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="label"
          weight="regular"
          align="center"
          color={colors.textSecondary}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
