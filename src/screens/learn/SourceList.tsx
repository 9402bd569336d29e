import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../components/controls/PressableScale';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/icons/Icon';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { AppText } from '../../components/text/AppText';
import type { ArticleId } from '../../domain/help/articles';
import { ARTICLE_SOURCES } from '../../domain/help/articleSources';
import { useFormatters } from '../../hooks/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { colors } from '../../theme/colors';
import { iconSizes, sizes, spacing } from '../../theme/layout';

export function SourceList({ articleId }: { articleId: ArticleId }) {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { openUrl, hasFailed } = useOpenUrl();
  return (
    <>
      <SettingsGroup title={t('learn.sources')}>
        {ARTICLE_SOURCES[articleId].map(({ citation, url }) => (
          <PressableScale
            key={url}
            role="link"
            style={styles.row}
            onPress={() => openUrl(url)}
          >
            <AppText
              variant="caption"
              language="en"
              color={colors.textBody}
              style={styles.citation}
            >
              {isolateText(citation)}
            </AppText>
            <Icon name="open-outline" size={iconSizes.sm} />
          </PressableScale>
        ))}
      </SettingsGroup>
      {hasFailed && (
        <Notice variant="warning" message={t('learn.openFailed')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  citation: { flex: 1 },
});
