import type { ExerciseId } from '../../domain/schemas/cbt';
import type { ArtworkSubject } from '../../theme/artwork';

export const EXERCISE_SUBJECTS: Record<ExerciseId, ArtworkSubject> = {
  thoughtRecord: 'relief',
  reframing: 'brown',
  relaxedBreathing: 'notched',
  attentionShift: 'narrowband',
};
