import common from './common.json';
import hearing from './hearing.json';
import help from './help.json';
import insights from './insights.json';
import journal from './journal.json';
import legal from './legal.json';
import lessons from './lessons.json';
import music from './music.json';
import onboarding from './onboarding.json';
import playback from './playback.json';
import programs from './programs.json';
import settings from './settings.json';
import sounds from './sounds.json';

export const translation = {
  ...common,
  ...hearing,
  ...help,
  ...insights,
  ...journal,
  ...legal,
  ...lessons,
  ...music,
  ...onboarding,
  ...playback,
  ...programs,
  ...settings,
  ...sounds,
};
