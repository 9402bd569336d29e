import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { IconList } from '../../components/rows/IconList';
import { AppText } from '../../components/text/AppText';

const FEATURES = [
  { name: 'relief', icon: 'flash-outline' },
  { name: 'sounds', icon: 'rainy-outline' },
  { name: 'music', icon: 'musical-notes-outline' },
  { name: 'programs', icon: 'calendar-clear-outline' },
  { name: 'journal', icon: 'stats-chart-outline' },
  { name: 'presets', icon: 'folder-open-outline' },
  { name: 'reminders', icon: 'notifications-outline' },
] as const;

export function PremiumFeatureList() {
  const { t } = useTranslation();
  const items = FEATURES.map(({ name, icon }) => ({
    icon,
    text: t(`paywall.feature.${name}`),
  }));
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('paywall.included')}
      </AppText>
      <IconList items={items} />
    </Card>
  );
}
