import { getNextDayNumber } from '../programs/program';
import type { Intake } from '../schemas/intake';
import type { PlanStep } from '../schemas/plan';
import type { ProgramId, ProgramProgress } from '../schemas/program';

export const PLAN_PROGRAM_ID = 'focus';
export const PLAN_EXERCISE_ID = 'thoughtRecord';

const MODERATE_IMPACT = 2;
const HIGH_IMPACT = 3;

/** Creates the two to four starting steps for `intake`. */
export function createPlan({
  duration,
  sleepImpact,
  focusImpact,
}: Intake): PlanStep[] {
  const isDistressHigh = Math.max(sleepImpact, focusImpact) >= HIGH_IMPACT;
  const steps: Pick<PlanStep, 'kind' | 'targetId'>[] = [
    { kind: 'tune', targetId: null },
  ];
  if (sleepImpact >= MODERATE_IMPACT) {
    steps.push({ kind: 'sleep', targetId: null });
  }
  if (focusImpact >= MODERATE_IMPACT) {
    steps.push({ kind: 'program', targetId: PLAN_PROGRAM_ID });
  }
  if (duration === 'overOneYear' && isDistressHigh) {
    steps.push({ kind: 'cbt', targetId: PLAN_EXERCISE_ID });
  }
  if (steps.length === 1) {
    steps.push({ kind: 'journal', targetId: null });
  }
  return steps.map((step, index) => ({
    ...step,
    id: step.kind,
    order: index + 1,
    done: false,
    isSkipped: false,
  }));
}

export function isPendingPlanStep({ done, isSkipped }: PlanStep): boolean {
  return !done && !isSkipped;
}

export function getNextPlanStep(
  plan: readonly PlanStep[],
): PlanStep | undefined {
  return plan.find(isPendingPlanStep);
}

export function isPremiumPlanStep({ kind }: PlanStep): boolean {
  return kind !== 'tune' && kind !== 'sleep';
}

/**
 * Marks the step of `kind` as done. `targetId` names the program or exercise
 * that the user did. Returns `plan` itself when no such step is pending.
 */
export function markPlanStepDone(
  plan: PlanStep[],
  kind: PlanStep['kind'],
  targetId: string | null = null,
): PlanStep[] {
  const pendingStep = plan.find(
    step => step.kind === kind && step.targetId === targetId && !step.done,
  );
  return pendingStep
    ? plan.map(step => (step === pendingStep ? { ...step, done: true } : step))
    : plan;
}

/**
 * Returns the program to start after the plan: Sleep reset if sleep is affected,
 * then Habituation. Returns null while one of them is in progress, and after the last.
 */
export function getFollowUpProgramId(
  { sleepImpact }: Intake,
  programs: readonly ProgramProgress[],
): ProgramId | null {
  const programIds: ProgramId[] =
    sleepImpact >= MODERATE_IMPACT
      ? ['sleepReset', 'habituation']
      : ['habituation'];
  for (const programId of programIds) {
    const progress = programs.find(record => record.programId === programId);
    if (!progress) {
      return programId;
    }
    if (getNextDayNumber(progress) !== null) {
      return null;
    }
  }
  return null;
}
