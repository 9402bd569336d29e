import {
  renderNoise,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import {
  getBandLevelDb,
  getCentroidHz,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';

describe.each(STANDARD_SAMPLE_RATES)('binaural beats at %i Hz', sampleRate => {
  it.each([
    ['focus', 214],
    ['relax', 210],
    ['deepSleep', 203],
  ] as const)(
    '%s plays 200 Hz on the left and %i Hz on the right',
    async (binaural, expectedRightHz) => {
      const { left, right } = await renderNoise(
        { noiseType: 'narrowband', binaural },
        { durationSec: 1, sampleRate },
      );

      expect(getCentroidHz(measureSpectrum(left), [100, 400])).toBeCloseTo(
        200,
        1,
      );
      expect(getCentroidHz(measureSpectrum(right), [100, 400])).toBeCloseTo(
        expectedRightHz,
        1,
      );
    },
  );

  it('keep their level inside a notch', async () => {
    const { left } = await renderNoise(
      {
        noiseType: 'notched',
        centerHz: 250,
        notchWidthOct: 2,
        binaural: 'relax',
      },
      { durationSec: 1, sampleRate },
    );

    expect(getBandLevelDb(measureSpectrum(left), [190, 210])).toBeCloseTo(
      -29,
      0,
    );
  });
});
