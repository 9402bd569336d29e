import type { FlareUpPlan } from '../schemas/program';

/** Short enough to read at a glance. */
export const MAX_PLAN_TEXT_LENGTH = 120;
export const PLAN_TEXT_FIELDS = ['sentence', 'activity', 'person'] as const;

export type FlareUpPlanFields = Omit<FlareUpPlan, 'updatedAt'>;

export const EMPTY_FLARE_UP_PLAN: FlareUpPlanFields = {
  soundKey: null,
  sentence: '',
  activity: '',
  person: '',
};

export function isFlareUpPlanEmpty(plan: FlareUpPlanFields): boolean {
  return (
    plan.soundKey === null &&
    PLAN_TEXT_FIELDS.every(field => plan[field] === '')
  );
}
