export { SleepModeCard } from './SleepModeCard';
export { SleepModeRow } from './SleepModeRow';
export { SleepModeScreen } from './SleepModeScreen';
export { useStartSleepMode } from './useStartSleepMode';
