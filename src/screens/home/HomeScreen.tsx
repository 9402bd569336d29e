import { SoundStoppedNotice } from '../../components/feedback/SoundStoppedNotice';
import { Screen } from '../../components/layout/Screen';
import { useIsPremium } from '../../hooks/useSubscription';
import { LockedQuickReliefRow, QuickReliefCard } from '../relief';
import { SleepModeCard, SleepModeRow } from '../sleep';
import { SoundscapeShelf } from '../sounds';
import { HomeHeader } from './HomeHeader';
import { HomeStats } from './HomeStats';
import { NextStepRow } from './NextStepRow';

/** The large card always plays a sound, so a free user's is Sleep Mode. */
export function HomeScreen() {
  const isPremium = useIsPremium();
  return (
    <Screen>
      <HomeHeader />
      {isPremium ? (
        <>
          <QuickReliefCard />
          <SleepModeRow />
        </>
      ) : (
        <SleepModeCard />
      )}
      <SoundStoppedNotice />
      {/* It stays mounted through a purchase, after which it starts Quick Relief. */}
      <LockedQuickReliefRow />
      <NextStepRow />
      <HomeStats />
      <SoundscapeShelf />
    </Screen>
  );
}
