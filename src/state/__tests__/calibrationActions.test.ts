import { UNEVEN_CALIBRATIONS } from '../../../dev/audio/playbackFixtures';
import { createTestContext } from '../../../dev/testing/createTestContext';
import {
  CALIBRATION_FREQUENCIES_HZ,
  type CalibrationResults,
  MAX_LEVEL_DB,
} from '../../domain/hearing/calibration';
import { type Ear, EARS } from '../../domain/schemas/calibration';
import { saveCalibration } from '../calibrationActions';

const HEARD = { level: -50, outOfRange: null };
const UNHEARD = { level: MAX_LEVEL_DB, outOfRange: 'neverHeard' } as const;

function createResults(hearingEars: Ear[]): CalibrationResults {
  return EARS.flatMap(ear =>
    CALIBRATION_FREQUENCIES_HZ.map(freqHz => ({
      ear,
      freqHz,
      ...(hearingEars.includes(ear) ? HEARD : UNHEARD),
    })),
  );
}

it.each<[string, Ear[]]>([
  ['neither ear', []],
  ['only one ear', ['left']],
])('keeps the earlier calibration when %s hears', (_title, hearingEars) => {
  const context = createTestContext({
    data: { calibrations: UNEVEN_CALIBRATIONS },
  });

  saveCalibration(context, createResults(hearingEars));

  expect(context.store.getState().calibrations).toEqual(UNEVEN_CALIBRATIONS);
});
