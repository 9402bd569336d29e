import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/icons/IconDisc';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LinkRow } from '../../components/rows/LinkRow';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { useIsPremium } from '../../hooks/useSubscription';
import type { StackScreenProps } from '../../navigation/routes';

const PREMIUM_ITEMS = [
  { routeName: 'ReliefEngine', icon: 'flash-outline' },
  { routeName: 'NotchedMusic', icon: 'musical-notes-outline' },
  { routeName: 'Calibration', icon: 'ear-outline' },
  { routeName: 'Exercises', icon: 'leaf-outline' },
  { routeName: 'Insights', icon: 'stats-chart-outline' },
] as const;

export function MoreScreen({ navigation }: StackScreenProps<'More'>) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Screen header={<ScreenHeader title={t('more.title')} />}>
      {PREMIUM_ITEMS.map(({ routeName, icon }) => (
        <LinkRow
          key={routeName}
          title={t(`more.${routeName}.title`)}
          subtitle={t(`more.${routeName}.description`)}
          leading={<IconDisc name={icon} />}
          isLocked={!isPremium}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      <SettingsGroup>
        <SettingsRow
          icon="map-outline"
          label={t('more.plan')}
          onPress={() => navigation.navigate('Plan')}
        />
        <SettingsRow
          icon="settings-outline"
          label={t('more.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </SettingsGroup>
    </Screen>
  );
}
