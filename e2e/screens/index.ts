import { backupFlows } from './backup';
import { calibrationFlows } from './calibration';
import { errorFlows } from './error';
import { exercisesFlows } from './exercises';
import { helpFlows } from './help';
import { homeFlows } from './home';
import { insightsFlows } from './insights';
import { journalFlows } from './journal';
import { musicFlows } from './music';
import { onboardingFlows } from './onboarding';
import { paywallFlows } from './paywall';
import { playerFlows } from './player';
import { programsFlows } from './programs';
import { reliefFlows } from './relief';
import { settingsFlows } from './settings';
import { soundsFlows } from './sounds';
import { tuneFlows } from './tune';

export const screenFlows = [
  calibrationFlows,
  backupFlows,
  errorFlows,
  exercisesFlows,
  helpFlows,
  homeFlows,
  insightsFlows,
  journalFlows,
  musicFlows,
  onboardingFlows,
  paywallFlows,
  playerFlows,
  programsFlows,
  reliefFlows,
  settingsFlows,
  soundsFlows,
  tuneFlows,
].flat();
