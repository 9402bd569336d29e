import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { IconList } from '../../../components/rows/IconList';
import { PageTitle } from '../../../components/text/PageTitle';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { ArticleRow } from '../../learn';

/** Ends a guided match in which too few tones were heard for a result. */
export function InaudibleAdvice({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  useAnnouncement(t('guidedMatch.unheard.title'));

  return (
    <HeroScreen
      subject="chimes"
      header={<ScreenHeader backIcon="close" />}
      footer={<Button label={t('guidedMatch.restart')} onPress={onRestart} />}
    >
      <PageTitle
        title={t('guidedMatch.unheard.title')}
        subtitle={t('guidedMatch.unheard.message')}
      />
      <Card>
        <IconList
          items={[
            {
              icon: 'volume-medium-outline',
              text: t('guidedMatch.unheard.volume'),
            },
            {
              icon: 'headset-outline',
              text: t('guidedMatch.unheard.headphones'),
            },
          ]}
        />
      </Card>
      <ArticleRow articleId="hearingAids" />
    </HeroScreen>
  );
}
