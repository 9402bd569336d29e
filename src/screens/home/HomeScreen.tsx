import { Screen } from '../../components/Screen';
import { QuickReliefCard } from '../relief/QuickReliefCard';
import { SleepModeRow } from '../sleep/SleepModeRow';
import { HomeHeader } from './HomeHeader';
import { HomeStats } from './HomeStats';
import { NextStepRow } from './NextStepRow';

export function HomeScreen() {
  return (
    <Screen>
      <HomeHeader />
      <QuickReliefCard />
      <SleepModeRow />
      <NextStepRow />
      <HomeStats />
    </Screen>
  );
}
