import { useTranslation } from 'react-i18next';
import { SceneCard } from '../../components/artwork/SceneCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ARTICLE_IDS, READING_MINUTES } from '../../domain/help/articles';
import { useFormatters } from '../../hooks/useLocale';
import { usePalette } from '../../hooks/usePalette';
import type { StackScreenProps } from '../../navigation/routes';
import { ArticleRow } from './ArticleRow';
import { ARTICLE_SCENES } from './articleScenes';

const [FIRST_ID, ...OTHER_IDS] = ARTICLE_IDS;

export function LearnScreen({ navigation }: StackScreenProps<'Learn'>) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const palette = usePalette();
  return (
    <Screen header={<ScreenHeader title={t('learn.title')} />}>
      {palette === 'sleep' ? (
        <ArticleRow articleId={FIRST_ID} />
      ) : (
        <SceneCard
          subject={ARTICLE_SCENES[FIRST_ID]}
          overline={joinDetails([
            t('learn.startHere'),
            t('units.minutes', { count: READING_MINUTES[FIRST_ID] }),
          ])}
          title={t(`learn.article.${FIRST_ID}`)}
          onPress={() =>
            navigation.navigate('Article', { articleId: FIRST_ID })
          }
        />
      )}
      {OTHER_IDS.map(articleId => (
        <ArticleRow key={articleId} articleId={articleId} />
      ))}
    </Screen>
  );
}
