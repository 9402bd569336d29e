import {
  type Ear,
  type EarCalibration,
  EARS,
  type Threshold,
} from '../schemas/calibration';

export const CALIBRATION_FREQUENCIES_HZ = [
  500, 1000, 2000, 4000, 6000, 8000,
] as const;

/** Levels are in dB relative to a tone at full volume. */
export const MIN_LEVEL_DB = -90;
export const MAX_LEVEL_DB = -10;
const START_LEVEL_DB = -50;
const COARSE_STEP_DB = 10;
const FINE_STEP_DB = 5;

/** Every frequency in the left ear, then in the right. */
const TEST_POINTS = EARS.flatMap(ear =>
  CALIBRATION_FREQUENCIES_HZ.map(freqHz => ({ ear, freqHz })),
);
export const TEST_POINT_COUNT = TEST_POINTS.length;

/** One threshold per finished test point. */
export type CalibrationResults = (Threshold & { ear: Ear })[];

/** A tone to present, with all that the run has found before it. */
export interface CalibrationTrial {
  ear: Ear;
  freqHz: number;
  levelDb: number;
  lowestHeardDb: number | null;
  highestUnheardDb: number | null;
  results: CalibrationResults;
}

export const FIRST_TRIAL: CalibrationTrial = {
  ear: EARS[0],
  freqHz: CALIBRATION_FREQUENCIES_HZ[0],
  levelDb: START_LEVEL_DB,
  lowestHeardDb: null,
  highestUnheardDb: null,
  results: [],
};

function findThreshold({
  lowestHeardDb,
  highestUnheardDb,
}: CalibrationTrial): Omit<Threshold, 'freqHz'> | null {
  if (lowestHeardDb === MIN_LEVEL_DB) {
    return { level: MIN_LEVEL_DB, outOfRange: 'alwaysHeard' };
  }
  if (highestUnheardDb === MAX_LEVEL_DB) {
    return { level: MAX_LEVEL_DB, outOfRange: 'neverHeard' };
  }
  if (
    highestUnheardDb !== null &&
    lowestHeardDb === highestUnheardDb + FINE_STEP_DB
  ) {
    return { level: lowestHeardDb, outOfRange: null };
  }
  return null;
}

/**
 * Moves the level in coarse steps until the answer changes, then takes one
 * fine step. `nextTrial` is null when the run is complete.
 */
export function evaluateCalibrationAnswer(
  trial: CalibrationTrial,
  isHeard: boolean,
): { results: CalibrationResults; nextTrial: CalibrationTrial | null } {
  const { ear, freqHz, levelDb } = trial;
  const answeredTrial = isHeard
    ? { ...trial, lowestHeardDb: levelDb }
    : { ...trial, highestUnheardDb: levelDb };
  const threshold = findThreshold(answeredTrial);
  if (threshold) {
    const results = [...trial.results, { ear, freqHz, ...threshold }];
    const nextPoint = TEST_POINTS[results.length];
    return {
      results,
      nextTrial: nextPoint ? { ...FIRST_TRIAL, ...nextPoint, results } : null,
    };
  }
  const isBracketed =
    answeredTrial.lowestHeardDb !== null &&
    answeredTrial.highestUnheardDb !== null;
  const stepDb = isBracketed ? FINE_STEP_DB : COARSE_STEP_DB;
  return {
    results: trial.results,
    nextTrial: {
      ...answeredTrial,
      levelDb: isHeard ? levelDb - stepDb : levelDb + stepDb,
    },
  };
}

export function createCalibrations(
  results: CalibrationResults,
  now: Date,
): EarCalibration[] {
  return EARS.map(ear => ({
    ear,
    thresholds: results
      .filter(result => result.ear === ear)
      .map(({ freqHz, level, outOfRange }) => ({ freqHz, level, outOfRange })),
    updatedAt: now.toISOString(),
  }));
}
