import {
  calculateSpread,
  measureLevelDb,
  measurePeak,
} from '../../../dev/testing/audio/levels';
import { measureLoudnessLufs } from '../../../dev/testing/audio/noiseMetrics';
import {
  renderNoise,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import { NOISE_TYPES, type Sound } from '../../domain/schemas/sound';

const FIRST_WAVE_DURATION_SEC = 4;

const SOUNDS: Partial<Sound>[] = [
  ...NOISE_TYPES.map(noiseType => ({ noiseType })),
  { noiseType: 'narrowband', centerHz: 250 },
  { noiseType: 'narrowband', centerHz: 16_000 },
  { noiseType: 'notched', centerHz: 250, notchWidthOct: 0.5 },
  { noiseType: 'notched', centerHz: 16_000, notchWidthOct: 2 },
];

describe.each(STANDARD_SAMPLE_RATES)('at %i Hz', sampleRate => {
  it('noise at full volume is at −20 LUFS', async () => {
    const output = await renderNoise({}, { durationSec: 3, sampleRate });

    expect(measureLoudnessLufs(output)).toBeCloseTo(-20, 0);
  });

  it('all noise types and pitches are within 0.5 LU of each other', async () => {
    const outputs = await Promise.all(
      SOUNDS.map(sound => renderNoise(sound, { durationSec: 5, sampleRate })),
    );

    expect(calculateSpread(outputs.map(measureLoudnessLufs))).toBeLessThan(0.5);
  });

  describe.each(['rain', 'ocean'] as const)(
    'with %s and binaural beats at full volume',
    ambience => {
      it.each(['brown', 'narrowband', 'notched'] as const)(
        '%s noise peaks below full scale',
        async noiseType => {
          const { left } = await renderNoise(
            { noiseType, centerHz: 250, ambience, binaural: 'focus' },
            { durationSec: FIRST_WAVE_DURATION_SEC, sampleRate },
          );

          expect(measurePeak(left)).toBeLessThan(1);
        },
      );
    },
  );
});

describe.each([16_000, 24_000, 96_000])('at %i Hz', sampleRate => {
  it.each<Partial<Sound>>([
    ...SOUNDS,
    { noiseType: 'notched', centerHz: 16_000, notchWidthOct: 0.5 },
    { volume: 0, ambience: 'rain' },
    { volume: 0, ambience: 'ocean' },
  ])('%j stays at a normal level', async sound => {
    const { left } = await renderNoise(sound, { durationSec: 1, sampleRate });

    expect(measureLevelDb(left)).toBeGreaterThan(-38);
    expect(measureLevelDb(left)).toBeLessThan(-18);
  });
});
