import { calculateMean, clamp, convertDbToGain } from '../../utils/math';
import type { Ear, EarCalibration, Threshold } from '../schemas/calibration';

/** Linear output gain of each ear, at most 1. */
export type EarGains = Record<Ear, number>;

const MAX_OFFSET_DB = 10;

const MIN_SHARED_FREQUENCY_COUNT = 3;

function listHeardThresholds(
  calibrations: readonly EarCalibration[],
  ear: Ear,
): Threshold[] {
  const { thresholds = [] } =
    calibrations.find(calibration => calibration.ear === ear) ?? {};
  return thresholds.filter(({ outOfRange }) => outOfRange !== 'neverHeard');
}

/**
 * Returns half the mean threshold difference over the frequencies that both ears heard,
 * positive when the left ear hears better. Returns null with too few such frequencies.
 */
export function calculateBalanceOffsetDb(
  calibrations: readonly EarCalibration[],
): number | null {
  const leftThresholds = listHeardThresholds(calibrations, 'left');
  const differencesDb = listHeardThresholds(calibrations, 'right').flatMap(
    right => {
      const left = leftThresholds.find(({ freqHz }) => freqHz === right.freqHz);
      return left ? [right.level - left.level] : [];
    },
  );
  return differencesDb.length < MIN_SHARED_FREQUENCY_COUNT
    ? null
    : clamp(calculateMean(differencesDb) / 2, -MAX_OFFSET_DB, MAX_OFFSET_DB);
}

/** Balances the output by attenuating the better ear; it never amplifies. */
export function calculateEarGains(
  calibrations: readonly EarCalibration[],
): EarGains {
  const offsetDb = calculateBalanceOffsetDb(calibrations) ?? 0;
  return {
    left: convertDbToGain(Math.min(-offsetDb, 0)),
    right: convertDbToGain(Math.min(offsetDb, 0)),
  };
}
