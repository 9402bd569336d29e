import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppData } from '../hooks/useAppData';
import { CalibrationScreen } from '../screens/calibration';
import { DoctorAdviceScreen } from '../screens/doctorAdvice';
import {
  ExerciseRecordScreen,
  ExerciseRecordsScreen,
  ExerciseScreen,
  ExercisesScreen,
} from '../screens/exercises';
import { FlareUpPlanScreen } from '../screens/flareUpPlan';
import {
  HelpBreathingScreen,
  HelpScreen,
  TalkToSomeoneScreen,
} from '../screens/help';
import { MoreScreen } from '../screens/home';
import { InsightsScreen, SessionHistoryScreen } from '../screens/insights';
import { JournalEntryScreen } from '../screens/journal';
import { ArticleScreen, LearnScreen } from '../screens/learn';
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
import {
  renderCalibrationRoute,
  renderPremiumRoute,
  renderRoute,
} from './RouteFrame';
import type { RootStackParamList } from './routes';
import {
  DEFAULT_OPTIONS,
  SLEEP_MODE_OPTIONS,
  SLIDE_UP_OPTIONS,
} from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Metro evaluates an import at its first use, so `getComponent` keeps unopened screens out of the launch. */
export function RootNavigator() {
  const isOnboarded = useAppData(data => data.profile.intake !== null);
  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Tabs' : 'Welcome'}
      screenOptions={DEFAULT_OPTIONS}
      screenLayout={renderRoute}
    >
      <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen name="Intake" getComponent={() => IntakeScreen} />
      <Stack.Screen
        name="IntakeAdvice"
        getComponent={() => IntakeAdviceScreen}
      />
      <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
      <Stack.Screen name="GuidedMatch" getComponent={() => GuidedMatchScreen} />
      <Stack.Screen
        name="Player"
        getComponent={() => PlayerScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen
        name="SleepMode"
        getComponent={() => SleepModeScreen}
        options={SLEEP_MODE_OPTIONS}
      />
      <Stack.Screen name="More" getComponent={() => MoreScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen
        name="Subscription"
        getComponent={() => SubscriptionScreen}
      />
      <Stack.Screen
        name="Help"
        getComponent={() => HelpScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen
        name="HelpBreathing"
        getComponent={() => HelpBreathingScreen}
      />
      <Stack.Screen name="FlareUpPlan" getComponent={() => FlareUpPlanScreen} />
      <Stack.Screen
        name="TalkToSomeone"
        getComponent={() => TalkToSomeoneScreen}
      />
      <Stack.Screen name="Learn" getComponent={() => LearnScreen} />
      <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
      <Stack.Screen
        name="DoctorAdvice"
        getComponent={() => DoctorAdviceScreen}
      />
      <Stack.Screen
        name="LegalDocument"
        getComponent={() => LegalDocumentScreen}
      />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
      <Stack.Screen
        name="Paywall"
        getComponent={() => PaywallScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Group screenLayout={renderPremiumRoute}>
        <Stack.Screen
          name="QuickRelief"
          getComponent={() => QuickReliefScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen
          name="ReliefEngine"
          getComponent={() => ReliefEngineScreen}
        />
        <Stack.Screen
          name="NotchedMusic"
          getComponent={() => NotchedMusicScreen}
        />
        <Stack.Screen
          name="Calibration"
          getComponent={() => CalibrationScreen}
          layout={renderCalibrationRoute}
        />
        <Stack.Screen name="Program" getComponent={() => ProgramScreen} />
        <Stack.Screen name="ProgramDay" getComponent={() => ProgramDayScreen} />
        <Stack.Screen name="Exercises" getComponent={() => ExercisesScreen} />
        <Stack.Screen name="Exercise" getComponent={() => ExerciseScreen} />
        <Stack.Screen
          name="ExerciseRecords"
          getComponent={() => ExerciseRecordsScreen}
        />
        <Stack.Screen
          name="ExerciseRecord"
          getComponent={() => ExerciseRecordScreen}
        />
        <Stack.Screen
          name="JournalEntry"
          getComponent={() => JournalEntryScreen}
        />
        <Stack.Screen name="Insights" getComponent={() => InsightsScreen} />
        <Stack.Screen
          name="SessionHistory"
          getComponent={() => SessionHistoryScreen}
        />
        <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
