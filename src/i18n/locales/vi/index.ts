import calibration from './calibration.json';
import common from './common.json';
import data from './data.json';
import doctorAdvice from './doctorAdvice.json';
import exercises from './exercises.json';
import guidedMatch from './guidedMatch.json';
import home from './home.json';
import insights from './insights.json';
import intake from './intake.json';
import journal from './journal.json';
import language from './language.json';
import legal from './legal.json';
import lessons from './lessons.json';
import lockScreen from './lockScreen.json';
import more from './more.json';
import music from './music.json';
import paywall from './paywall.json';
import plan from './plan.json';
import player from './player.json';
import presets from './presets.json';
import programs from './programs.json';
import relief from './relief.json';
import reminders from './reminders.json';
import report from './report.json';
import settings from './settings.json';
import sleep from './sleep.json';
import sound from './sound.json';
import sounds from './sounds.json';
import tabs from './tabs.json';
import tune from './tune.json';
import units from './units.json';
import welcome from './welcome.json';

export const translation = {
  calibration,
  common,
  data,
  doctorAdvice,
  exercises,
  guidedMatch,
  home,
  insights,
  intake,
  journal,
  language,
  legal,
  lessons,
  lockScreen,
  more,
  music,
  paywall,
  plan,
  player,
  presets,
  programs,
  relief,
  reminders,
  report,
  settings,
  sleep,
  sound,
  sounds,
  tabs,
  tune,
  units,
  welcome,
};
