export type PacerPhase =
  'inhale' | 'exhale' | 'prepare' | 'tense' | 'release' | 'rest';

/** One timed instruction of a guided exercise. */
export interface PacerStep {
  phase: PacerPhase;
  durationSec: number;
}

export function getTotalDurationSec(steps: readonly PacerStep[]): number {
  return steps.reduce((sumSec, step) => sumSec + step.durationSec, 0);
}

/** Returns the step that runs at `elapsedSec`, and the time until its end. */
export function getCurrentStep<Step extends PacerStep>(
  steps: readonly Step[],
  elapsedSec: number,
) {
  let endSec = 0;
  for (const step of steps) {
    endSec += step.durationSec;
    if (elapsedSec < endSec) {
      return { step, stepRemainingSec: endSec - elapsedSec };
    }
  }
  throw new RangeError(
    `elapsedSec must be below ${endSec}, received ${elapsedSec}`,
  );
}
