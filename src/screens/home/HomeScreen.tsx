import { Screen } from '../../components/layout/Screen';
import { QuickReliefCard } from '../relief';
import { SleepModeRow } from '../sleep';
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
