import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsPremium } from '../hooks/useSubscription';
import { HomeScreen } from '../screens/home';
import { JournalScreen, LockedJournalScreen } from '../screens/journal';
import { LockedProgramsScreen, ProgramsScreen } from '../screens/programs';
import { SoundsScreen } from '../screens/sounds';
import { TuneScreen } from '../screens/tune';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function ProgramsTab() {
  return useIsPremium() ? <ProgramsScreen /> : <LockedProgramsScreen />;
}

function JournalTab() {
  return useIsPremium() ? <JournalScreen /> : <LockedJournalScreen />;
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Tune" getComponent={() => TuneScreen} />
      <Tab.Screen name="Sounds" getComponent={() => SoundsScreen} />
      <Tab.Screen name="Programs" getComponent={() => ProgramsTab} />
      <Tab.Screen name="Journal" getComponent={() => JournalTab} />
    </Tab.Navigator>
  );
}
