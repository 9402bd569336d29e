import { measureLevelDb, measurePeak } from '../../../dev/testing/audio/levels';
import { renderNoise } from '../../../dev/testing/audio/renderGraphs';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import {
  createBand,
  getBandLevelDb,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';
import type { Sound } from '../../domain/schemas/sound';

/** Returns the level of the octave at `frequencyHz`, relative to the octave at 1 kHz. */
async function measureTiltDb(sound: Partial<Sound>, frequencyHz: number) {
  const { left } = await renderNoise(sound, { durationSec: 2 });
  const spectrum = measureSpectrum(left, 8192);
  return (
    getBandLevelDb(spectrum, createBand(frequencyHz, 1)) -
    getBandLevelDb(spectrum, createBand(1000, 1))
  );
}

describe.each<[string, Partial<Sound>]>([
  ['noise', { noiseType: 'white' }],
  ['an ambience', { volume: 0, ambience: 'wind' }],
])('in %s', (_, sound) => {
  it.each([
    ['bassDb', 12, 60],
    ['trebleDb', -12, 12_000],
  ] as const)(
    '%s of %i dB changes the level at %i Hz by as much',
    async (field, gainDb, frequencyHz) => {
      const flatDb = await measureTiltDb(sound, frequencyHz);

      const shapedDb = await measureTiltDb(
        { ...sound, [field]: gainDb },
        frequencyHz,
      );

      expect(shapedDb - flatDb).toBeCloseTo(gainDb, 0);
    },
  );
});

it.each([
  ['white', 10],
  ['pink', 0],
  ['brown', -10],
] as const)(
  'a notch in %s noise has the octave at 10 kHz %i dB above that at 1 kHz',
  async (notchBase, expectedDb) => {
    const sound = { noiseType: 'notched', centerHz: 4000, notchBase } as const;

    expect(await measureTiltDb(sound, 10_000)).toBeCloseTo(expectedDb, 0);
  },
);

describe('balance', () => {
  const sound = { binaural: 'relax' } as const;
  const options = { durationSec: 0.5 };

  it.each([
    { balance: -1, left: 1, right: 0 },
    { balance: 0.25, left: 0.75, right: 1 },
    { balance: 1, left: 0, right: 1 },
  ])(
    'of $balance scales the ears by $left and $right',
    async ({ balance, left, right }) => {
      const centered = await renderNoise(sound, options);

      const output = await renderNoise({ ...sound, balance }, options);

      expect({
        left: measurePeak(output.left) / measurePeak(centered.left),
        right: measurePeak(output.right) / measurePeak(centered.right),
      }).toEqual({
        left: expect.closeTo(left, 5),
        right: expect.closeTo(right, 5),
      });
    },
  );

  it('keeps the calibrated ear gains when it changes during playback', async () => {
    const centered = await renderNoise(sound, options);

    const { left } = await renderNoise(sound, {
      ...options,
      earGains: { left: 0.5, right: 1 },
      controlGraph: graph => graph.setBalance(0.5),
    });

    expect(
      measureLevelDb(sliceSignal(left, 0.3)) -
        measureLevelDb(sliceSignal(centered.left, 0.3)),
    ).toBeCloseTo(-12.04, 1);
  });
});
