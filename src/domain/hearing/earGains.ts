import { calculateMean, clamp, convertDbToGain } from '../../utils/math';
import type { Ear, EarCalibration } from '../schemas/calibration';

/** Linear output gain of each ear, at most 1. */
export type EarGains = Record<Ear, number>;

const MAX_OFFSET_DB = 10;

function getMeanThresholdDb(calibration: EarCalibration): number {
  return calculateMean(calibration.thresholds.map(({ level }) => level));
}

/**
 * Returns half the mean threshold difference between the ears, positive when
 * the left ear hears better. Returns 0 unless both ears are calibrated.
 */
export function calculateBalanceOffsetDb(
  calibrations: readonly EarCalibration[],
): number {
  const left = calibrations.find(({ ear }) => ear === 'left');
  const right = calibrations.find(({ ear }) => ear === 'right');
  if (!left || !right) {
    return 0;
  }
  const differenceDb = getMeanThresholdDb(right) - getMeanThresholdDb(left);
  return clamp(differenceDb / 2, -MAX_OFFSET_DB, MAX_OFFSET_DB);
}

/** Balances the output by attenuating the better ear; it never amplifies. */
export function calculateEarGains(
  calibrations: readonly EarCalibration[],
): EarGains {
  const offsetDb = calculateBalanceOffsetDb(calibrations);
  return {
    left: convertDbToGain(Math.min(-offsetDb, 0)),
    right: convertDbToGain(Math.min(offsetDb, 0)),
  };
}
