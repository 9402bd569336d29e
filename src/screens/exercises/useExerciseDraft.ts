import { useState } from 'react';
import { getQuestionIds } from '../../domain/exercises/exercise';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { saveExerciseDraft } from '../../state/exerciseActions';

/**
 * Holds one answer per question and stores each change. After a failed write,
 * the answers stay in memory until `retrySave`, so the error shows only once.
 */
export function useExerciseDraft(exerciseId: ExerciseId) {
  const storedAnswers = useAppData(data => data.exerciseDrafts[exerciseId]);
  const runSaveExerciseDraft = useAction(saveExerciseDraft);
  const [answers, setAnswers] = useState(() =>
    getQuestionIds(exerciseId).map((_, index) => storedAnswers?.[index] ?? ''),
  );
  const [isDraftSaved, setIsDraftSaved] = useState(true);

  function saveAnswers(nextAnswers: string[]) {
    setIsDraftSaved(runSaveExerciseDraft(exerciseId, nextAnswers).isSaved);
  }

  function setAnswer(questionIndex: number, text: string) {
    const nextAnswers = answers.map((answer, index) =>
      index === questionIndex ? text : answer,
    );
    setAnswers(nextAnswers);
    if (isDraftSaved) {
      saveAnswers(nextAnswers);
    }
  }

  return {
    answers,
    isDraftSaved,
    setAnswer,
    retrySave: () => saveAnswers(answers),
  };
}
