import { type Ear, EARS } from '../../schemas/calibration';
import {
  CALIBRATION_FREQUENCIES_HZ,
  type CalibrationTrial,
  createCalibrations,
  evaluateCalibrationAnswer,
  FIRST_TRIAL,
} from '../calibration';
import { calculateBalanceOffsetDb, calculateEarGains } from '../earGains';

/** Runs a whole calibration for a listener with one threshold per ear. */
function runCalibration(thresholdsDb: Record<Ear, number>) {
  const levelsDb: number[] = [];
  let trial: CalibrationTrial = FIRST_TRIAL;
  for (;;) {
    levelsDb.push(trial.levelDb);
    const { results, nextTrial } = evaluateCalibrationAnswer(
      trial,
      trial.levelDb >= thresholdsDb[trial.ear],
    );
    if (!nextTrial) {
      return {
        levelsDb,
        calibrations: createCalibrations(results, new Date(0)),
      };
    }
    trial = nextTrial;
  }
}

describe('a calibration run', () => {
  it('tests six frequencies in each ear', () => {
    const { calibrations } = runCalibration({ left: -60, right: -60 });

    expect(
      calibrations.map(({ ear, thresholds }) => [
        ear,
        thresholds.map(({ freqHz }) => freqHz),
      ]),
    ).toEqual([
      ['left', [500, 1000, 2000, 4000, 6000, 8000]],
      ['right', [500, 1000, 2000, 4000, 6000, 8000]],
    ]);
  });

  it.each([
    [-120, -90, 'alwaysHeard'],
    [-87, -85, null],
    [-72, -70, null],
    [-50, -50, null],
    [-37, -35, null],
    [-11, -10, null],
    [0, -10, 'neverHeard'],
  ])(
    'records a threshold of %i dB as %i dB with outOfRange %s',
    (thresholdDb, level, outOfRange) => {
      const { calibrations } = runCalibration({
        left: thresholdDb,
        right: thresholdDb,
      });

      expect(calibrations[0]?.thresholds[0]).toEqual({
        freqHz: 500,
        level,
        outOfRange,
      });
    },
  );

  it('raises the level by at most 10 dB at a time', () => {
    const { levelsDb } = runCalibration({ left: 0, right: 0 });

    expect(levelsDb.slice(0, 6)).toEqual([-50, -40, -30, -20, -10, -50]);
  });
});

describe('the balance between the ears', () => {
  it.each([
    [-60, -60, 0],
    [-60, -50, 5],
    [-50, -60, -5],
    [-80, -20, 10],
  ])(
    'for thresholds of %i dB left and %i dB right is offset by %i dB',
    (left, right, expectedDb) => {
      expect(
        calculateBalanceOffsetDb(runCalibration({ left, right }).calibrations),
      ).toBe(expectedDb);
    },
  );

  it('ignores a frequency that one ear never heard', () => {
    const results = EARS.flatMap(ear =>
      CALIBRATION_FREQUENCIES_HZ.map(freqHz =>
        ear === 'right' && freqHz > 2000
          ? { ear, freqHz, level: -10, outOfRange: 'neverHeard' as const }
          : { ear, freqHz, level: -60, outOfRange: null },
      ),
    );

    expect(
      calculateBalanceOffsetDb(createCalibrations(results, new Date(0))),
    ).toBe(0);
  });

  it('does not attenuate the only hearing ear', () => {
    const { calibrations } = runCalibration({ left: -60, right: 0 });

    expect(calculateEarGains(calibrations)).toEqual({ left: 1, right: 1 });
  });

  it('attenuates only the better ear', () => {
    const { calibrations } = runCalibration({ left: -60, right: -50 });

    expect(calculateEarGains(calibrations)).toEqual({
      left: expect.closeTo(0.562, 3),
      right: 1,
    });
  });

  it('is equal without a calibration', () => {
    expect(calculateEarGains([])).toEqual({ left: 1, right: 1 });
  });
});
