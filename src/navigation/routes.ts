import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Pitches } from '../domain/hearing/pitchMatch';
import type { Tone } from '../domain/hearing/tone';
import type { ArticleId } from '../domain/help/articles';
import type { ExerciseId } from '../domain/schemas/cbt';
import type { Intake } from '../domain/schemas/intake';
import type { ProgramId } from '../domain/schemas/program';
import type { PaletteName } from '../theme/colors';
import type { LocalDate } from '../utils/localDate';

export type TabParamList = {
  Home: undefined;
  /** `matchedTone` is the result of a guided match. */
  Tune: { matchedTone: Tone } | undefined;
  Sounds: undefined;
  Programs: undefined;
  Journal: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Intake: undefined;
  IntakeAdvice: { intake: Intake };
  /** `isNew` is set right after the intake. */
  Plan: { isNew: true } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  GuidedMatch: { tone: Tone; pitches: Pitches };
  Player: undefined;
  SleepMode: undefined;
  More: undefined;
  Settings: undefined;
  Subscription: undefined;
  /** `palette` also applies to every route that is opened from Help. */
  Help: { palette: PaletteName } | undefined;
  HelpBreathing: undefined;
  FlareUpPlan: undefined;
  TalkToSomeone: undefined;
  DoctorAdvice: undefined;
  Learn: undefined;
  Article: { articleId: ArticleId };
  LegalDocument: { documentId: 'privacy' | 'terms' | 'disclaimer' };
  Licenses: undefined;
  Paywall: undefined;

  // Premium routes.
  QuickRelief: undefined;
  ReliefEngine: undefined;
  NotchedMusic: undefined;
  Calibration: undefined;
  Program: { programId: ProgramId };
  ProgramDay: { programId: ProgramId; dayNumber: number };
  Exercises: undefined;
  /** `shouldResumeDraft` skips the guided part and opens the questions. */
  Exercise: { exerciseId: ExerciseId; shouldResumeDraft?: boolean };
  ExerciseRecords: undefined;
  ExerciseRecord: { recordId: string };
  JournalEntry: { date: LocalDate };
  Insights: undefined;
  SessionHistory: undefined;
  Reminders: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()`.
    interface RootParamList extends RootStackParamList {}
  }
}
