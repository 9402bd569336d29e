import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { IconList } from '../../components/rows/IconList';
import { AppText } from '../../components/text/AppText';
import type { ArticleText } from '../../i18n/loadArticles';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function ArticleBody({ summary, sections, tips }: ArticleText) {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.summary}>
        <AppText variant="heading" weight="semiBold">
          {summary}
        </AppText>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="heading" color={colors.accent}>
            {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color={colors.textBody}>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      <Card>
        <AppText role="heading" variant="heading">
          {t('learn.tips')}
        </AppText>
        <IconList
          iconColor={colors.success}
          items={tips.map(text => ({ icon: 'checkmark-circle-outline', text }))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    borderColor: colors.transparent,
    backgroundColor: colors.primaryTint,
  },
  section: { gap: spacing.md, paddingVertical: spacing.sm },
});
