import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { LinkRow } from '../../components/rows/LinkRow';
import { type ArticleId, READING_MINUTES } from '../../domain/help/articles';
import { ARTICLE_SCENES } from './articleScenes';

export function ArticleRow({ articleId }: { articleId: ArticleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      title={t(`learn.article.${articleId}`)}
      subtitle={t('units.minutes', { count: READING_MINUTES[articleId] })}
      leading={<Thumbnail subject={ARTICLE_SCENES[articleId]} />}
      onPress={() => navigation.navigate('Article', { articleId })}
    />
  );
}
