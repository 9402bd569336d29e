import {
  measureEnvelopeDb,
  measureLevelDb,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio/levels';
import { measureLoudnessLufs } from '../../../dev/testing/audio/noiseMetrics';
import {
  renderTone,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import {
  getBandPowerFraction,
  getCentroidHz,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';
import { TONE_TYPES } from '../../domain/hearing/tone';
import { convertGainToVolume } from '../../domain/sound/volume';
import { convertDbToGain } from '../../utils/math';

describe.each(STANDARD_SAMPLE_RATES)('at %i Hz', sampleRate => {
  const options = { durationSec: 1, sampleRate };

  it.each([250, 6010, 16_000])(
    'a pure tone plays at %i Hz',
    async frequencyHz => {
      const { left } = await renderTone({ frequencyHz }, options);

      expect(getCentroidHz(measureSpectrum(left))).toBeCloseTo(frequencyHz, 0);
    },
  );

  describe.each(TONE_TYPES)('a %s tone', toneType => {
    it.each([250, 4000, 16_000])(
      'at %i Hz is at −20 LUFS',
      async frequencyHz => {
        const output = await renderTone(
          { toneType, frequencyHz },
          { durationSec: 6, sampleRate },
        );

        expect(measureLoudnessLufs(output)).toBeCloseTo(-20, 0);
      },
    );

    it.each([
      ['left', 'right'],
      ['right', 'left'],
    ] as const)(
      'for the %s ear leaves the %s ear silent',
      async (ear, otherEar) => {
        const output = await renderTone({ toneType, ear }, options);

        expect(
          measureLevelDb(output[ear]) - measureLevelDb(output[otherEar]),
        ).toBeGreaterThan(120);
      },
    );
  });

  it('a tone has the same level in one ear as in each of both', async () => {
    const both = await renderTone({ ear: 'both' }, options);
    const { left } = await renderTone({ ear: 'left' }, options);

    expect(measureLevelDb(left)).toBeCloseTo(measureLevelDb(both.left), 1);
  });

  describe('a pulsed tone', () => {
    it.each([-30, -60, -90])('is accurate at %i dB', async levelDb => {
      const volume = convertGainToVolume(convertDbToGain(levelDb));
      const full = await renderTone({ isPulsed: true }, options);

      const { left } = await renderTone({ isPulsed: true, volume }, options);

      expect(measureLevelDb(left) - measureLevelDb(full.left)).toBeCloseTo(
        levelDb,
        1,
      );
    });

    it('is on and off for 250 ms each', async () => {
      const { left } = await renderTone({ isPulsed: true }, options);

      const envelopeDb = measureEnvelopeDb(left, 0.25);
      expect(envelopeDb.map(levelDb => levelDb > -100)).toEqual([
        true,
        false,
        true,
        false,
      ]);
    });

    it('switches without a broadband click', async () => {
      const { left } = await renderTone({ isPulsed: true }, options);

      expect(
        getBandPowerFraction(measureSpectrum(left), [1200, 20_000]),
      ).toBeLessThan(1e-6);
    });
  });

  describe('setFrequency', () => {
    const renderGlide = () =>
      renderTone(
        { frequencyHz: 250 },
        {
          durationSec: 2,
          sampleRate,
          controlGraph: (graph, scheduleAction) =>
            scheduleAction(0.2, () => graph.setFrequency?.(2000)),
        },
      );

    it('ends at the new pitch', async () => {
      const { left } = await renderGlide();

      expect(getCentroidHz(measureSpectrum(sliceSignal(left, 1)))).toBeCloseTo(
        2000,
        0,
      );
    });

    it('ends at the level of a tone that was built at the new pitch', async () => {
      const steady = await renderTone({ frequencyHz: 2000 }, options);
      const { left } = await renderGlide();

      expect(measureLevelDb(sliceSignal(left, 1))).toBeCloseTo(
        measureLevelDb(steady.left),
        1,
      );
    });

    it('adds no click', async () => {
      const steady = await renderTone({ frequencyHz: 2000 }, options);
      const { left } = await renderGlide();

      expect(measureMaxStep(left) / measureMaxStep(steady.left)).toBeLessThan(
        1.05,
      );
    });
  });
});

it.each([16_000, 24_000])(
  'a 15 kHz tone stays within its normal peak at %i Hz',
  async sampleRate => {
    const { left } = await renderTone(
      { frequencyHz: 15_000 },
      { durationSec: 1, sampleRate },
    );

    expect(measurePeak(left)).toBeLessThan(0.1);
  },
);
