import { useTranslation } from 'react-i18next';
import { LockedTab } from '../../components/feedback/LockedTab';

export function LockedProgramsScreen() {
  const { t } = useTranslation();
  return (
    <LockedTab
      title={t('tabs.Programs')}
      subtitle={t('programs.subtitle')}
      subject="habituation"
      headline={t('programs.locked.headline')}
      features={[
        { icon: 'map-outline', text: t('programs.locked.programs') },
        { icon: 'today-outline', text: t('programs.locked.days') },
        { icon: 'leaf-outline', text: t('programs.locked.exercises') },
      ]}
    />
  );
}
