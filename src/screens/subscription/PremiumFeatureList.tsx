import { useTranslation } from 'react-i18next';
import { IconList } from '../../components/rows/IconList';

const FEATURES = [
  { name: 'relief', icon: 'flash-outline' },
  { name: 'programs', icon: 'calendar-clear-outline' },
  { name: 'sounds', icon: 'rainy-outline' },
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
  return <IconList items={items} />;
}
