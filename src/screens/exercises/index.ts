export { BreathingPacer } from './BreathingPacer';
export { ExerciseList } from './ExerciseList';
export { ExerciseRecordScreen } from './ExerciseRecordScreen';
export { ExerciseRecordsScreen } from './ExerciseRecordsScreen';
export { ExerciseRow } from './ExerciseRow';
export { ExerciseScreen } from './ExerciseScreen';
export { ExercisesScreen } from './ExercisesScreen';
export { PracticeSoundCard } from './PracticeSoundCard';
