import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useAppData } from '../hooks/useAppData';
import { CalibrationScreen } from '../screens/calibration';
import { DoctorAdviceScreen } from '../screens/doctorAdvice';
import {
  ExerciseRecordScreen,
  ExerciseRecordsScreen,
  ExerciseScreen,
  ExercisesScreen,
} from '../screens/exercises';
import { MoreScreen } from '../screens/home';
import { InsightsScreen, SessionHistoryScreen } from '../screens/insights';
import { JournalEntryScreen } from '../screens/journal';
import { LegalDocumentScreen, LicensesScreen } from '../screens/legal';
import { NotchedMusicScreen } from '../screens/music';
import {
  IntakeAdviceScreen,
  IntakeScreen,
  WelcomeScreen,
} from '../screens/onboarding';
import { PlanScreen } from '../screens/plan';
import { PlayerScreen } from '../screens/player';
import { ProgramDayScreen, ProgramScreen } from '../screens/programs';
import { QuickReliefScreen, ReliefEngineScreen } from '../screens/relief';
import { RemindersScreen } from '../screens/reminders';
import { SettingsScreen } from '../screens/settings';
import { SleepModeScreen } from '../screens/sleep';
import { PaywallScreen, SubscriptionScreen } from '../screens/subscription';
import { GuidedMatchScreen } from '../screens/tune';
import { renderPremiumRoute, renderRoute } from './RouteFrame';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // A back swipe from anywhere would compete with the sliders.
  fullScreenGestureEnabled: false,
};
const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
const SLEEP_MODE_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
};

export function RootNavigator() {
  const isOnboarded = useAppData(data => data.profile.intake !== null);
  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Tabs' : 'Welcome'}
      screenOptions={DEFAULT_OPTIONS}
      screenLayout={renderRoute}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Intake" component={IntakeScreen} />
      <Stack.Screen name="IntakeAdvice" component={IntakeAdviceScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="GuidedMatch" component={GuidedMatchScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen
        name="SleepMode"
        component={SleepModeScreen}
        options={SLEEP_MODE_OPTIONS}
      />
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="DoctorAdvice" component={DoctorAdviceScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Group screenLayout={renderPremiumRoute}>
        <Stack.Screen
          name="QuickRelief"
          component={QuickReliefScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen name="ReliefEngine" component={ReliefEngineScreen} />
        <Stack.Screen name="NotchedMusic" component={NotchedMusicScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="Program" component={ProgramScreen} />
        <Stack.Screen name="ProgramDay" component={ProgramDayScreen} />
        <Stack.Screen name="Exercises" component={ExercisesScreen} />
        <Stack.Screen name="Exercise" component={ExerciseScreen} />
        <Stack.Screen
          name="ExerciseRecords"
          component={ExerciseRecordsScreen}
        />
        <Stack.Screen name="ExerciseRecord" component={ExerciseRecordScreen} />
        <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="SessionHistory" component={SessionHistoryScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
