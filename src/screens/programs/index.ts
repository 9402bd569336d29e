export { LockedProgramsScreen } from './LockedProgramsScreen';
export { ProgramDayScreen } from './lesson/ProgramDayScreen';
export { ProgramScreen } from './ProgramScreen';
export { ProgramsScreen } from './ProgramsScreen';
