import { useTranslation } from 'react-i18next';
import { LockedTab } from '../../components/feedback/LockedTab';

export function LockedJournalScreen() {
  const { t } = useTranslation();
  return (
    <LockedTab
      title={t('tabs.Journal')}
      subtitle={t('journal.locked.subtitle')}
      subject="pink"
      headline={t('journal.locked.headline')}
      features={[
        { icon: 'options-outline', text: t('journal.locked.ratings') },
        { icon: 'analytics-outline', text: t('journal.locked.trends') },
        { icon: 'document-text-outline', text: t('journal.locked.report') },
      ]}
    />
  );
}
