import { createRange } from '../../utils/math';
import type { PacerStep } from './pacer';

/** Six breaths a minute, with a longer exhale and no breath hold. */
const BREATH_STEPS: PacerStep[] = [
  { phase: 'inhale', durationSec: 4 },
  { phase: 'exhale', durationSec: 6 },
];
const BREATHS_PER_CUE = 3;

/** The cues of each duration in minutes. */
const CUE_IDS = {
  1: ['comfort', 'shoulders'],
  3: ['comfort', 'shoulders', 'stomach', 'tinnitus', 'wandering', 'ending'],
} as const;

export type BreathingDurationMin = keyof typeof CUE_IDS;

export function getBreathCount(durationMin: BreathingDurationMin): number {
  return CUE_IDS[durationMin].length * BREATHS_PER_CUE;
}

export function createBreathingSteps(durationMin: BreathingDurationMin) {
  return CUE_IDS[durationMin]
    .flatMap(cueId => createRange(BREATHS_PER_CUE).map(() => cueId))
    .flatMap((cueId, index) =>
      BREATH_STEPS.map(step => ({ ...step, cueId, breathNumber: index + 1 })),
    );
}
