export { LockedProgramsScreen } from './LockedProgramsScreen';
export { ProgramDayScreen } from './ProgramDayScreen';
export { ProgramScreen } from './ProgramScreen';
export { ProgramsScreen } from './ProgramsScreen';
