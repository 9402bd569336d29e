import { useState } from 'react';
import { EXERCISES } from '../../domain/exercises/exercise';
import type { CbtRecord } from '../../domain/schemas/cbt';
import type { StackScreenProps } from '../../navigation/routes';
import { BreathingPacer } from './BreathingPacer';
import { ExerciseForm } from './ExerciseForm';
import { ExerciseSavedView } from './ExerciseSavedView';
import { MuscleRelaxation } from './MuscleRelaxation';

export function ExerciseScreen({ route }: StackScreenProps<'Exercise'>) {
  const { exerciseId, shouldResumeDraft = false } = route.params;
  const [isPacerDone, setIsPacerDone] = useState(shouldResumeDraft);
  const [savedRecord, setSavedRecord] = useState<CbtRecord | null>(null);

  // Breathing has no introduction, because it is opened during a flare-up.
  if (exerciseId === 'relaxedBreathing' && !isPacerDone) {
    return (
      <BreathingPacer
        durationMin={EXERCISES.relaxedBreathing.durationMin}
        onFinish={() => setIsPacerDone(true)}
      />
    );
  }
  if (exerciseId === 'muscleRelaxation' && !isPacerDone) {
    return <MuscleRelaxation onFinish={() => setIsPacerDone(true)} />;
  }
  if (savedRecord) {
    return <ExerciseSavedView exerciseId={exerciseId} record={savedRecord} />;
  }
  return <ExerciseForm exerciseId={exerciseId} onSaved={setSavedRecord} />;
}
