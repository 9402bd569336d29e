import { markPlanStepDone } from '../domain/intake/plan';
import type { LessonId } from '../domain/programs/curriculum';
import {
  type FlareUpPlanFields,
  isFlareUpPlanEmpty,
} from '../domain/programs/flareUpPlan';
import {
  addCompletedDay,
  getProgramProgress,
  type ProgramDay,
} from '../domain/programs/program';
import type { ProgramId, ProgramProgress } from '../domain/schemas/program';
import { toLocalDate } from '../utils/localDate';
import type { StateContext } from './StateContext';

function upsertProgress(
  programs: readonly ProgramProgress[],
  progress: ProgramProgress,
): ProgramProgress[] {
  return [
    progress,
    ...programs.filter(({ programId }) => programId !== progress.programId),
  ];
}

/** Does nothing unless the day is available on `date`. */
export function completeProgramDay(
  { store, services }: StateContext,
  { programId, dayNumber }: ProgramDay,
  date = toLocalDate(services.clock.getNow()),
): void {
  const { programs, plan } = store.getState();
  const previousProgress = getProgramProgress(programs, programId, date);
  const progress = addCompletedDay(previousProgress, dayNumber, date);
  if (progress === previousProgress) {
    return;
  }
  store.commitChanges({
    programs: upsertProgress(programs, progress),
    plan: markPlanStepDone(plan, 'program', programId),
  });
}

/** Returns the program to day 1 and keeps its streak and answers. */
export function restartProgram(
  { store, services }: StateContext,
  programId: ProgramId,
): void {
  const { programs } = store.getState();
  const today = toLocalDate(services.clock.getNow());
  store.commitChanges({
    programs: upsertProgress(programs, {
      ...getProgramProgress(programs, programId, today),
      startedAt: today,
      completedDays: [],
    }),
  });
}

/** Replaces the lesson's answer, or removes it when `text` is blank. */
export function saveLessonAnswer(
  { store, services }: StateContext,
  lessonId: LessonId,
  text: string,
): void {
  const answer = text.trim();
  const updatedAt = services.clock.getNow().toISOString();
  const otherAnswers = store
    .getState()
    .lessonAnswers.filter(record => record.lessonId !== lessonId);
  store.commitChanges({
    lessonAnswers:
      answer === ''
        ? otherAnswers
        : [...otherAnswers, { lessonId, answer, updatedAt }],
  });
}

/** Removes the plan when every part is empty. */
export function saveFlareUpPlan(
  { store, services }: StateContext,
  { soundKey, sentence, activity, person }: FlareUpPlanFields,
): void {
  const flareUpPlan = {
    soundKey,
    sentence: sentence.trim(),
    activity: activity.trim(),
    person: person.trim(),
    updatedAt: services.clock.getNow().toISOString(),
  };
  store.commitChanges({
    flareUpPlan: isFlareUpPlanEmpty(flareUpPlan) ? null : flareUpPlan,
  });
}
