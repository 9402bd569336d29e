import type { AppData } from '../schemas/appData';
import type { Intake } from '../schemas/intake';
import type { PlanStep } from '../schemas/plan';
import { hasMatchedPitch } from '../sound/tuning';
import { createPlan } from './plan';

/** Returns whether the user's records show `step` done, whether or not a plan listed it then. */
function hasStepRecord(data: AppData, { kind, targetId }: PlanStep): boolean {
  switch (kind) {
    case 'tune':
      return hasMatchedPitch(data.profile);
    case 'sleep':
      return [...data.sessions, data.activeSession].some(
        session => session?.mode === 'sleep',
      );
    case 'program':
      return data.programs.some(
        ({ programId, completedDates }) =>
          programId === targetId && completedDates.length > 0,
      );
    case 'journal':
      return data.journal.length > 0;
    case 'cbt':
      return data.cbt.some(({ exerciseId }) => exerciseId === targetId);
  }
}

/** Creates the plan for `intake`, with what the user has already done or skipped. */
export function rebuildPlan(data: AppData, intake: Intake): PlanStep[] {
  return createPlan(intake).map(step => {
    const previousStep = data.plan.find(({ kind }) => kind === step.kind);
    return {
      ...step,
      done: previousStep?.done || hasStepRecord(data, step),
      isSkipped: previousStep?.isSkipped ?? false,
    };
  });
}
