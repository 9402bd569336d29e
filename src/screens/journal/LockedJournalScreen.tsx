import { useTranslation } from 'react-i18next';
import { LockedTab } from '../../components/feedback/LockedTab';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import { ExampleChart } from '../insights';
import { EntryRatings } from './pastEntries/EntryRatings';

const EXAMPLE_RATINGS = {
  loudness: 6,
  distress: 4,
  sleep: 7,
  stress: 3,
  mood: 8,
};

export function LockedJournalScreen() {
  const { t } = useTranslation();
  return (
    <LockedTab
      title={t('tabs.Journal')}
      subtitle={t('journal.locked.subtitle')}
      subject="thoughtRecord"
      headline={t('journal.locked.headline')}
      preview={
        <Card>
          <AppText variant="label" color={colors.accent}>
            {t('journal.locked.example')}
          </AppText>
          <EntryRatings ratings={EXAMPLE_RATINGS} />
          <ExampleChart />
        </Card>
      }
      features={[
        { icon: 'options-outline', text: t('journal.locked.ratings') },
        { icon: 'analytics-outline', text: t('journal.locked.trends') },
        { icon: 'document-text-outline', text: t('journal.locked.report') },
      ]}
    />
  );
}
