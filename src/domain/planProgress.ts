import type { PlanStep } from './schemas/plan';

/** Marks the steps of `kind` as done. Returns `plan` itself when none is pending. */
export function markPlanStepDone(
  plan: PlanStep[],
  kind: PlanStep['kind'],
): PlanStep[] {
  if (!plan.some(step => step.kind === kind && !step.done)) {
    return plan;
  }
  return plan.map(step =>
    step.kind === kind ? { ...step, done: true } : step,
  );
}
