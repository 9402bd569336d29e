import { createSeededRandom } from '../../../dev/fakes/createSeededRandom';
import { convertPowerToDb } from '../../../dev/testing/audio/levels';
import { createFullMix } from '../../../dev/testing/audio/mixes';
import { measureNotchDepthDb } from '../../../dev/testing/audio/noiseMetrics';
import {
  renderNoise,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import { renderMusic } from '../../../dev/testing/audio/renderMusic';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import {
  createBand,
  getBinPowers,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';
import { calculateMean } from '../../utils/math';

/** Lets the transient of the abrupt start decay. */
const SETTLE_SEC = 0.75;

describe.each(STANDARD_SAMPLE_RATES)('at %i Hz', sampleRate => {
  const options = { durationSec: 1.5, sampleRate };

  describe.each([
    { centerHz: 250, notchWidthOct: 0.5 },
    { centerHz: 250, notchWidthOct: 2 },
    { centerHz: 1000, notchWidthOct: 0.5 },
    { centerHz: 1000, notchWidthOct: 2 },
    { centerHz: 9500, notchWidthOct: 2 },
    { centerHz: 16_000, notchWidthOct: 0.5 },
    { centerHz: 16_000, notchWidthOct: 2 },
  ])('a $notchWidthOct octave notch at $centerHz Hz', notch => {
    it('attenuates noise by 80 dB', async () => {
      const { left } = await renderNoise(
        { noiseType: 'notched', ...notch },
        options,
      );

      expect(
        measureNotchDepthDb(sliceSignal(left, SETTLE_SEC), notch),
      ).toBeGreaterThan(80);
    });

    it('attenuates music by 80 dB', async () => {
      const random = createSeededRandom(2);
      const { left } = await renderMusic(notch, {
        ...options,
        channels: [() => random() - 0.5],
      });

      expect(
        measureNotchDepthDb(sliceSignal(left, SETTLE_SEC), notch),
      ).toBeGreaterThan(80);
    });

    it('is flat within 0.1 dB from 1/6 octave outside its edges', async () => {
      // An impulse at the peak of one long analysis window gives the frequency response.
      const fftSize = 2 ** 17;
      const { left } = await renderMusic(notch, {
        sampleRate,
        durationSec: fftSize / sampleRate,
        channels: [frameIndex => Number(frameIndex === fftSize / 2)],
      });

      const response = measureSpectrum(left, fftSize);
      const [lowHz, highHz] = createBand(
        notch.centerHz,
        notch.notchWidthOct + 2 / 6,
      );
      const passBandPowers = [
        ...getBinPowers(response, [20, lowHz]),
        ...getBinPowers(response, [highHz, 22_000]),
      ];
      const meanPower = calculateMean(passBandPowers);
      const deviationsDb = passBandPowers.map(power =>
        Math.abs(convertPowerToDb(power / meanPower)),
      );
      const maxDeviationDb = deviationsDb.reduce((first, second) =>
        Math.max(first, second),
      );
      expect(maxDeviationDb).toBeLessThan(0.1);
    });
  });

  it('the notch stays 80 dB deep under three ambiences', async () => {
    const sound = createFullMix(['rain', 'crickets', 'chimes'], {
      noiseType: 'notched',
    });

    const { left } = await renderNoise(sound, options);

    expect(
      measureNotchDepthDb(sliceSignal(left, SETTLE_SEC), sound),
    ).toBeGreaterThan(80);
  });

  it.each([
    { ear: 'left', centerHz: 2000 },
    { ear: 'right', centerHz: 8000 },
  ] as const)(
    'the $ear ear has its own notch at $centerHz Hz',
    async ({ ear, centerHz }) => {
      const output = await renderNoise(
        { noiseType: 'notched', leftCenterHz: 2000, rightCenterHz: 8000 },
        options,
      );

      const signal = sliceSignal(output[ear], SETTLE_SEC);
      expect(
        measureNotchDepthDb(signal, { centerHz, notchWidthOct: 1 }),
      ).toBeGreaterThan(80);
    },
  );
});
