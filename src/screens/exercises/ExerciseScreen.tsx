import { useState } from 'react';
import type { CbtRecord } from '../../domain/schemas/cbt';
import type { StackScreenProps } from '../../navigation/routes';
import { BreathingPacer } from './BreathingPacer';
import { ExerciseForm } from './ExerciseForm';
import { ExerciseSavedView } from './ExerciseSavedView';

export function ExerciseScreen({ route }: StackScreenProps<'Exercise'>) {
  const { exerciseId } = route.params;
  // Breathing has no introduction, because it is opened during a flare-up.
  const [isPacerVisible, setIsPacerVisible] = useState(
    exerciseId === 'relaxedBreathing',
  );
  const [savedRecord, setSavedRecord] = useState<CbtRecord | null>(null);

  if (isPacerVisible) {
    return (
      <BreathingPacer
        durationMin={3}
        onFinish={() => setIsPacerVisible(false)}
      />
    );
  }
  if (savedRecord) {
    return <ExerciseSavedView exerciseId={exerciseId} record={savedRecord} />;
  }
  return <ExerciseForm exerciseId={exerciseId} onSaved={setSavedRecord} />;
}
