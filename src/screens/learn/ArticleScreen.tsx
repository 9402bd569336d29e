import { useTranslation } from 'react-i18next';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import { SectionHeader } from '../../components/text/SectionHeader';
import { ARTICLE_IDS, READING_MINUTES } from '../../domain/help/articles';
import { useLanguage } from '../../hooks/useLocale';
import { loadArticles } from '../../i18n/loadArticles';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { ArticleBody } from './ArticleBody';
import { ArticleRow } from './ArticleRow';
import { ARTICLE_SCENES } from './articleScenes';
import { SourceList } from './SourceList';

export function ArticleScreen({
  navigation,
  route,
}: StackScreenProps<'Article'>) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const articles = loadArticles(useLanguage());
  const nextArticleId = ARTICLE_IDS[ARTICLE_IDS.indexOf(articleId) + 1];

  return (
    // The next article opens in this route, and `key` starts it at the top.
    <HeroScreen
      key={articleId}
      subject={ARTICLE_SCENES[articleId]}
      header={<ScreenHeader />}
    >
      <PageTitle
        title={t(`learn.article.${articleId}`)}
        subtitle={t('units.minutes', { count: READING_MINUTES[articleId] })}
      />
      <ArticleBody {...articles[articleId]} />
      <SettingsGroup>
        <SettingsRow
          icon="medkit-outline"
          label={t('doctorAdvice.title')}
          onPress={() => navigation.navigate('DoctorAdvice')}
        />
        <SettingsRow
          icon="call-outline"
          label={t('talk.title')}
          onPress={() => navigation.navigate('TalkToSomeone')}
        />
      </SettingsGroup>
      <SourceList articleId={articleId} />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('learn.notice')}
      </AppText>
      {nextArticleId && (
        <>
          <SectionHeader title={t('learn.next')} />
          <ArticleRow articleId={nextArticleId} />
        </>
      )}
    </HeroScreen>
  );
}
