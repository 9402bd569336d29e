/** Six breaths a minute, with a longer exhale and no breath hold. */
const PHASE_DURATIONS_SEC = { inhale: 4, exhale: 6 };
const BREATH_DURATION_SEC =
  PHASE_DURATIONS_SEC.inhale + PHASE_DURATIONS_SEC.exhale;

const CUE_IDS = [
  'comfort',
  'shoulders',
  'stomach',
  'tinnitus',
  'wandering',
  'ending',
] as const;
const BREATHS_PER_CUE = 3;

export const BREATH_COUNT = CUE_IDS.length * BREATHS_PER_CUE;
export const BREATHING_DURATION_SEC = BREATH_COUNT * BREATH_DURATION_SEC;

export interface BreathingState {
  /** Starts at 1. */
  breathNumber: number;
  phase: keyof typeof PHASE_DURATIONS_SEC;
  phaseRemainingSec: number;
  cueId: (typeof CUE_IDS)[number];
}

/** `elapsedSec` must be in [0, `BREATHING_DURATION_SEC`). */
export function getBreathingState(elapsedSec: number): BreathingState {
  const breathIndex = Math.floor(elapsedSec / BREATH_DURATION_SEC);
  const offsetSec = elapsedSec % BREATH_DURATION_SEC;
  const isInhaling = offsetSec < PHASE_DURATIONS_SEC.inhale;
  const phaseEndSec = isInhaling
    ? PHASE_DURATIONS_SEC.inhale
    : BREATH_DURATION_SEC;
  return {
    breathNumber: breathIndex + 1,
    phase: isInhaling ? 'inhale' : 'exhale',
    phaseRemainingSec: phaseEndSec - offsetSec,
    cueId: CUE_IDS[Math.floor(breathIndex / BREATHS_PER_CUE)] ?? 'ending',
  };
}
