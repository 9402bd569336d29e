import { createPlan } from '../domain/intake/plan';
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
export function completeIntake({ store }: StateContext, intake: Intake): void {
  const { profile, plan } = store.getState();
  const doneKinds = plan.filter(step => step.done).map(step => step.kind);
  store.commitChanges({
    profile: {
      ...profile,
      intake,
      redFlagAcknowledged: getRedFlags(intake).length > 0,
    },
    plan: createPlan(intake).map(step => ({
      ...step,
      done: doneKinds.includes(step.kind),
    })),
    intakeDraft: {},
  });
}
