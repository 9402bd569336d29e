import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { useAppData } from '../../hooks/useAppData';
import { useIsPremium } from '../../hooks/useSubscription';
import type { StackScreenProps } from '../../navigation/routes';
import { ToolCard } from './ToolCard';

export function MoreScreen({ navigation }: StackScreenProps<'More'>) {
  const { t } = useTranslation();
  const isLocked = !useIsPremium();
  const hasCalibration = useAppData(data => data.calibrations.length > 0);
  return (
    <Screen header={<ScreenHeader title={t('more.title')} />}>
      <ToolCard isBanner routeName="ReliefEngine" isLocked={isLocked} />
      <Columns>
        <ToolCard routeName="NotchedMusic" isLocked={isLocked} />
        <ToolCard
          routeName="Calibration"
          isLocked={isLocked && !hasCalibration}
        />
      </Columns>
      <Columns>
        <ToolCard routeName="Exercises" isLocked={isLocked} />
        <ToolCard routeName="Insights" isLocked={isLocked} />
      </Columns>
      <SettingsGroup>
        <SettingsRow
          icon="map-outline"
          label={t('more.plan')}
          onPress={() => navigation.navigate('Plan')}
        />
        <SettingsRow
          icon="library-outline"
          label={t('learn.open')}
          onPress={() => navigation.navigate('Learn')}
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
