import {
  type CalibrationResults,
  createCalibrations,
} from '../domain/hearing/calibration';
import type { StateContext } from './StateContext';

export function saveCalibration(
  { store, services }: StateContext,
  results: CalibrationResults,
): void {
  store.commitChanges({
    calibrations: createCalibrations(results, services.clock.getNow()),
  });
}

export function resetCalibration({ store }: StateContext): void {
  store.commitChanges({ calibrations: [] });
}
