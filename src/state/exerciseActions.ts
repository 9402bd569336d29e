import { hasAnyAnswer } from '../domain/exercises/exercise';
import { markPlanStepDone } from '../domain/intake/plan';
import type { AppData } from '../domain/schemas/appData';
import type { CbtRecord, ExerciseId } from '../domain/schemas/cbt';
import { toLocalDate } from '../utils/localDate';
import { createId } from '../utils/random';
import { insertSortedRecord } from '../utils/sortedRecords';
import type { StateContext } from './StateContext';

function omitDraft(drafts: AppData['exerciseDrafts'], exerciseId: ExerciseId) {
  const remainingDrafts = { ...drafts };
  delete remainingDrafts[exerciseId];
  return remainingDrafts;
}

/** Removes the draft when every answer is blank. */
export function saveExerciseDraft(
  { store }: StateContext,
  exerciseId: ExerciseId,
  answers: string[],
): void {
  const { exerciseDrafts } = store.getState();
  store.commitChanges({
    exerciseDrafts: hasAnyAnswer(answers)
      ? { ...exerciseDrafts, [exerciseId]: answers }
      : omitDraft(exerciseDrafts, exerciseId),
  });
}

/** Stores `answers` as a record and removes the exercise's draft. */
export function saveExerciseRecord(
  { store, services }: StateContext,
  exerciseId: ExerciseId,
  answers: readonly string[],
): CbtRecord {
  const { cbt, exerciseDrafts, plan } = store.getState();
  const now = services.clock.getNow();
  const record: CbtRecord = {
    id: createId(now, services.random),
    exerciseId,
    answers: answers.map(answer => answer.trim()),
    createdAt: now.toISOString(),
    date: toLocalDate(now),
  };
  store.commitChanges({
    cbt: insertSortedRecord(cbt, record, 'createdAt'),
    exerciseDrafts: omitDraft(exerciseDrafts, exerciseId),
    plan: markPlanStepDone(plan, 'cbt', exerciseId),
  });
  return record;
}

export function deleteExerciseRecord(
  { store }: StateContext,
  recordId: string,
): void {
  store.commitChanges({
    cbt: store.getState().cbt.filter(({ id }) => id !== recordId),
  });
}
