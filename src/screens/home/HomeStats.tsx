import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/icons/Icon';
import { LockIcon } from '../../components/icons/LockIcon';
import { Columns } from '../../components/layout/Columns';
import { StatTile } from '../../components/rows/StatTile';
import { calculateWeeklyListeningSec } from '../../domain/insights/listening';
import { calculateCurrentStreak } from '../../domain/programs/streak';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useClockValue';
import { useSessions } from '../../hooks/useSessions';
import { useIsPremium } from '../../hooks/useSubscription';
import { colors } from '../../theme/colors';
import { iconSizes } from '../../theme/layout';

export function HomeStats() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isPremium = useIsPremium();
  const programs = useAppData(data => data.programs);
  const sessions = useSessions();
  const weeklyMinutes = Math.round(
    calculateWeeklyListeningSec(sessions, today) / secondsInMinute,
  );

  return (
    <Columns>
      <StatTile
        leading={
          <Icon name="flame" size={iconSizes.lg} color={colors.warning} />
        }
        value={t('units.days', {
          count: calculateCurrentStreak(programs, today),
        })}
        label={t('home.currentStreak')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Programs' })}
      />
      <StatTile
        leading={
          isPremium ? (
            <Icon name="stats-chart" size={iconSizes.lg} />
          ) : (
            <LockIcon size={iconSizes.md} />
          )
        }
        value={t('more.Insights.title')}
        label={t('home.weeklyListening', {
          duration: t('units.minutes', { count: weeklyMinutes }),
        })}
        onPress={() => navigation.navigate('Insights')}
      />
    </Columns>
  );
}
