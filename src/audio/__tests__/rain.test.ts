import {
  calculateSpread,
  measureCorrelation,
  measureEnvelopeDb,
  measureKurtosis,
} from '../../../dev/testing/audio/levels';
import {
  filterBand,
  measureLoudnessLufs,
} from '../../../dev/testing/audio/noiseMetrics';
import {
  renderNoise,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import type { StereoSignal } from '../../../dev/testing/audio/Signal';

describe.each(STANDARD_SAMPLE_RATES)('rain at %i Hz', sampleRate => {
  let rain: StereoSignal;

  beforeAll(async () => {
    rain = await renderNoise(
      { noiseType: 'white', volume: 0, ambience: 'rain' },
      { durationSec: 12, sampleRate },
    );
  });

  it('is at −28 LUFS at full volume', () => {
    expect(measureLoudnessLufs(rain)).toBeCloseTo(-28, 0);
  });

  it('keeps its half-second level within 5 dB', () => {
    expect(calculateSpread(measureEnvelopeDb(rain.left, 0.5))).toBeLessThan(5);
  });

  it('has distinct droplets between 2 and 8 kHz', () => {
    expect(
      measureKurtosis(filterBand(rain.left, [2000, 8000])),
    ).toBeGreaterThan(9);
  });

  it.each([37_003, 40_009, 48_017, 96_013])(
    'does not repeat after a loop of %i frames',
    lagFrames => {
      expect(
        Math.abs(measureCorrelation(rain.left, rain.left, lagFrames)),
      ).toBeLessThan(0.05);
    },
  );

  it('has different droplets in each ear', () => {
    expect(Math.abs(measureCorrelation(rain.left, rain.right))).toBeLessThan(
      0.05,
    );
  });
});
