import {
  type CalibrationResults,
  createCalibrations,
} from '../domain/hearing/calibration';
import { calculateBalanceOffsetDb } from '../domain/hearing/earGains';
import type { StateContext } from './StateContext';

/** Keeps the stored calibration when `results` cannot balance the ears. */
export function saveCalibration(
  { store, services }: StateContext,
  results: CalibrationResults,
): 'saved' | 'tooFewHeard' {
  const calibrations = createCalibrations(results, services.clock.getNow());
  if (calculateBalanceOffsetDb(calibrations) === null) {
    return 'tooFewHeard';
  }
  store.commitChanges({ calibrations });
  return 'saved';
}

export function resetCalibration({ store }: StateContext): void {
  store.commitChanges({ calibrations: [] });
}
