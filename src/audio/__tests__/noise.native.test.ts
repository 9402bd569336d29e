import { renderNativeNoise } from '../../../dev/nativeAudio/renderNative';
import {
  calculateSpread,
  measureCorrelation,
} from '../../../dev/testing/audio/levels';
import { NOISE_VARIANTS } from '../../../dev/testing/audio/mixes';
import {
  measureLoudnessLufs,
  measureNotchDepthDb,
  measureSpectralSlope,
} from '../../../dev/testing/audio/noiseMetrics';
import { STANDARD_SAMPLE_RATES } from '../../../dev/testing/audio/renderGraphs';
import {
  createBand,
  getBandLevelDb,
  getBandPowerFraction,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';
import type { Sound } from '../../domain/schemas/sound';
import { createRange } from '../../utils/math';
import type { PowerSpectrum } from '../filters/PowerSpectrum';
import { LOOPS } from '../LoopCache';

const NOTCHES = [250, 1000, 6000, 16_000].flatMap(centerHz =>
  [0.5, 2].map(notchWidthOct => ({ centerHz, notchWidthOct })),
);
/** From 100 Hz to 16 kHz. */
const THIRD_OCTAVE_CENTERS_HZ = createRange(23).map(
  index => 100 * 2 ** (index / 3),
);

describe.each(STANDARD_SAMPLE_RATES)('at %i Hz', sampleRate => {
  function measureNoiseSpectrum(sound: Partial<Sound>) {
    return measureSpectrum(renderNativeNoise(sound, 5, sampleRate).left);
  }

  let white: PowerSpectrum;

  beforeAll(() => {
    white = measureNoiseSpectrum({ noiseType: 'white' });
  });

  describe.each(NOTCHES)(
    'a $notchWidthOct octave notch at $centerHz Hz',
    notch => {
      const sound = { noiseType: 'notched', ...notch } as const;

      it('is at least 90 dB deep', () => {
        const { left } = renderNativeNoise(sound, 5, sampleRate);

        expect(measureNotchDepthDb(left, notch)).toBeGreaterThan(90);
      });

      it('leaves the third octaves of its pass band flat within ±0.1 dB', () => {
        const notched = measureNoiseSpectrum(sound);

        const gainsDb = THIRD_OCTAVE_CENTERS_HZ.filter(
          centerHz =>
            Math.abs(Math.log2(centerHz / notch.centerHz)) >
            notch.notchWidthOct / 2 + 1 / 3,
        )
          .map(centerHz => createBand(centerHz, 1 / 3))
          .map(
            band => getBandLevelDb(notched, band) - getBandLevelDb(white, band),
          );
        expect(calculateSpread(gainsDb)).toBeLessThan(0.2);
      });
    },
  );

  it.each([250, 4000, 16_000])(
    'narrowband noise at %i Hz has 97%% of its power within a third octave',
    centerHz => {
      const spectrum = measureNoiseSpectrum({
        noiseType: 'narrowband',
        centerHz,
      });

      expect(
        getBandPowerFraction(spectrum, createBand(centerHz, 1 / 3)),
      ).toBeGreaterThan(0.97);
    },
  );

  it.each([
    ['white', 0],
    ['pink', -3.01],
    ['brown', -6.02],
  ] as const)(
    '%s noise follows a slope of %d dB per octave',
    (noiseType, expectedSlope) => {
      const slope = measureSpectralSlope(
        renderNativeNoise({ noiseType }, 40, sampleRate),
      );

      expect(slope.slopeDbPerOct).toBeCloseTo(expectedSlope, 1);
      expect(slope.maxDeviationDb).toBeLessThan(0.4);
    },
  );

  it('all noise types, pitches and notch bases are within 0.5 LU of each other', () => {
    const sounds: Partial<Sound>[] = [
      ...NOISE_VARIANTS,
      { noiseType: 'notched', notchBase: 'pink' },
      {
        noiseType: 'notched',
        notchBase: 'brown',
        centerHz: 250,
        notchWidthOct: 2,
      },
    ];

    const loudnesses = sounds.map(sound =>
      measureLoudnessLufs(renderNativeNoise(sound, 8, sampleRate)),
    );

    expect(calculateSpread(loudnesses)).toBeLessThan(0.5);
  });

  it.each(['uniform', 'sign'] as const)(
    'white noise does not repeat with its %s loop',
    name => {
      const { left } = renderNativeNoise(
        { noiseType: 'white' },
        10,
        sampleRate,
      );

      expect(
        Math.abs(measureCorrelation(left, left, LOOPS[name].frameCount)),
      ).toBeLessThan(0.01);
    },
  );
});
