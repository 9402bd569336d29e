import { calculateResponseCurve } from '../responseCurve';

const TUNING = { centerHz: 4000, notchWidthOct: 1 };

describe('calculateResponseCurve', () => {
  it.each([
    ['white', [250, 1000, 16_000], [0, 0, 0]],
    ['pink', [250, 1000, 16_000], [0, -6, -18]],
    ['brown', [250, 1000, 16_000], [0, -12, -36]],
    ['notched', [250, 2700, 5900, 16_000], [0, 0, 0, 0]],
    ['narrowband', [3600, 4000, 4450], [0, 0, 0]],
  ] as const)(
    'gives %s noise at %j Hz the levels %j dB',
    (noiseType, frequenciesHz, expectedDb) => {
      const curveDb = calculateResponseCurve(
        { noiseType, ...TUNING },
        frequenciesHz,
      );

      expect(curveDb).toEqual(
        expectedDb.map(levelDb => expect.closeTo(levelDb, 0)),
      );
    },
  );

  it.each([
    ['notched', [2900, 4000, 5500]],
    ['narrowband', [250, 3000, 5000]],
  ] as const)(
    'puts the stop band of %s noise under its pass band',
    (noiseType, frequenciesHz) => {
      const curveDb = calculateResponseCurve(
        { noiseType, ...TUNING },
        frequenciesHz,
      );

      expect(Math.max(...curveDb)).toBeLessThan(-79);
    },
  );

  it.each([
    [{ notchBase: 'pink' }, [0, -10, -22]],
    [{ bassDb: 12 }, [0, -12, -12]],
    [{ trebleDb: -6 }, [0, 0, -6]],
  ] as const)('shapes notched noise with %j', (shape, expectedDb) => {
    const curveDb = calculateResponseCurve(
      { noiseType: 'notched', ...TUNING, ...shape },
      [100, 1000, 16_000],
    );

    expect(curveDb).toEqual(
      expectedDb.map(levelDb => expect.closeTo(levelDb, 0)),
    );
  });

  it('returns −120 dB where the filter has no output', () => {
    expect(
      calculateResponseCurve({ noiseType: 'brown', ...TUNING }, [0, 100]),
    ).toEqual([-120, 0]);
  });
});
