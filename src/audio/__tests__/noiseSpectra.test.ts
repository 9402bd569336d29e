import {
  measureCorrelation,
  measureKurtosis,
  measureLevelDb,
} from '../../../dev/testing/audio/levels';
import { measureSpectralSlope } from '../../../dev/testing/audio/noiseMetrics';
import {
  renderNoise,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import {
  sliceSignal,
  type StereoSignal,
} from '../../../dev/testing/audio/Signal';
import {
  createBand,
  getBandPowerFraction,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';

describe.each([
  ['white', 0],
  ['pink', -3.01],
  ['brown', -6.02],
] as const)('%s noise', (noiseType, expectedSlope) => {
  let slope: ReturnType<typeof measureSpectralSlope>;

  beforeAll(async () => {
    const output = await renderNoise({ noiseType }, { durationSec: 40 });
    slope = measureSpectralSlope(output);
  });

  it(`has a slope within 0.05 of ${expectedSlope} dB per octave`, () => {
    expect(slope.slopeDbPerOct).toBeCloseTo(expectedSlope, 1);
  });

  it('keeps every third octave within 0.4 dB of the slope', () => {
    expect(slope.maxDeviationDb).toBeLessThan(0.4);
  });
});

describe.each(STANDARD_SAMPLE_RATES)('at %i Hz', sampleRate => {
  it.each([250, 4000, 16_000])(
    'narrowband noise at %i Hz has 95%% of its power within a third octave',
    async centerHz => {
      const { left } = await renderNoise(
        { noiseType: 'narrowband', centerHz },
        { durationSec: 5, sampleRate },
      );

      const band = createBand(centerHz, 1 / 3);
      expect(getBandPowerFraction(measureSpectrum(left), band)).toBeGreaterThan(
        0.95,
      );
    },
  );

  describe('the white noise source', () => {
    const options = { durationSec: 6, sampleRate };
    let noise: StereoSignal;

    beforeAll(async () => {
      noise = await renderNoise({ noiseType: 'white' }, options);
    });

    it('is uniformly distributed', () => {
      expect(measureKurtosis(noise.left)).toBeCloseTo(1.8, 1);
    });

    it.each([1, 48_017, 96_013, 96_034, 192_026])(
      'does not repeat after %i frames',
      lagFrames => {
        const correlation = measureCorrelation(
          noise.left,
          noise.left,
          lagFrames,
        );

        expect(Math.abs(correlation)).toBeLessThan(0.03);
      },
    );

    it('is uncorrelated between the ears', () => {
      const correlation = measureCorrelation(noise.left, noise.right);

      expect(Math.abs(correlation)).toBeLessThan(0.03);
    });

    it('keeps its level when started between two frames', async () => {
      const { left } = await renderNoise(
        { noiseType: 'white' },
        { ...options, startTimeSec: 1000.5 / sampleRate },
      );

      expect(measureLevelDb(sliceSignal(left, 1))).toBeCloseTo(
        measureLevelDb(noise.left),
        1,
      );
    });
  });
});
