import type { TFunction } from 'i18next';

const IMPACT_KEYS = ['0', '1', '2', '3', '4'] as const;

/** Returns the answer labels of the two impact questions, indexed by the stored value. */
export function getImpactLabels(t: TFunction): string[] {
  return IMPACT_KEYS.map(key => t(`intake.impact.${key}`));
}
