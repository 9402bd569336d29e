import { rebuildPlan } from '../domain/intake/planProgress';
import { getRedFlags } from '../domain/intake/redFlags';
import type { Intake, IntakeDraft } from '../domain/schemas/intake';
import type { StateContext } from './StateContext';

export function saveIntakeAnswers(
  { store }: StateContext,
  answers: IntakeDraft,
): void {
  store.commitChanges({
    intakeDraft: { ...store.getState().intakeDraft, ...answers },
  });
}

export function clearIntakeDraft({ store }: StateContext): void {
  store.commitChanges({ intakeDraft: {} });
}

/** Stores `intake`, whose red flags the user has acknowledged, and rebuilds the plan. */
export function completeIntake(
  { store, services }: StateContext,
  intake: Intake,
): void {
  const data = store.getState();
  store.commitChanges({
    profile: {
      ...data.profile,
      intake,
      intakeCompletedAt: services.clock.getNow().toISOString(),
      redFlagAcknowledged: getRedFlags(intake).length > 0,
    },
    plan: rebuildPlan(data, intake),
    intakeDraft: {},
  });
}

export function setPlanStepSkipped(
  { store }: StateContext,
  stepId: string,
  isSkipped: boolean,
): void {
  const { plan } = store.getState();
  store.commitChanges({
    plan: plan.map(step =>
      step.id === stepId ? { ...step, isSkipped } : step,
    ),
  });
}
