import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsPremium } from '../hooks/useIsPremium';
import { HomeScreen } from '../screens/home/HomeScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { LockedJournalScreen } from '../screens/journal/LockedJournalScreen';
import { LockedProgramsScreen } from '../screens/programs/LockedProgramsScreen';
import { ProgramsScreen } from '../screens/programs/ProgramsScreen';
import { SoundsScreen } from '../screens/sounds/SoundsScreen';
import { TuneScreen } from '../screens/tune/TuneScreen';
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
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tune" component={TuneScreen} />
      <Tab.Screen name="Sounds" component={SoundsScreen} />
      <Tab.Screen name="Programs" component={ProgramsTab} />
      <Tab.Screen name="Journal" component={JournalTab} />
    </Tab.Navigator>
  );
}
