import { markPlanStepDone, PLAN_PROGRAM_ID } from '../domain/intake/plan';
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

/** Does nothing unless the day is available today. */
export function completeProgramDay(
  { store, services }: StateContext,
  { programId, dayNumber }: ProgramDay,
): void {
  const { programs, plan } = store.getState();
  const today = toLocalDate(services.clock.getNow());
  const previousProgress = getProgramProgress(programs, programId, today);
  const progress = addCompletedDay(previousProgress, dayNumber, today);
  if (progress === previousProgress) {
    return;
  }
  store.commitChanges({
    programs: upsertProgress(programs, progress),
    plan:
      programId === PLAN_PROGRAM_ID ? markPlanStepDone(plan, 'program') : plan,
  });
}

/** Returns the program to day 1 and keeps its streak. */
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
