import {
  calculateSpread,
  measureLevelDb,
} from '../../../dev/testing/audio/levels';
import { NOISE_VARIANTS } from '../../../dev/testing/audio/mixes';
import { measureLoudnessLufs } from '../../../dev/testing/audio/noiseMetrics';
import {
  renderNoise,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import { AMBIENCE_IDS, type Sound } from '../../domain/schemas/sound';

describe.each(STANDARD_SAMPLE_RATES)('at %i Hz', sampleRate => {
  it('noise at full volume is at −20 LUFS', async () => {
    const output = await renderNoise({}, { durationSec: 3, sampleRate });

    expect(measureLoudnessLufs(output)).toBeCloseTo(-20, 0);
  });

  it('all noise types and pitches are within 0.5 LU of each other', async () => {
    const outputs = await Promise.all(
      NOISE_VARIANTS.map(sound =>
        renderNoise(sound, { durationSec: 5, sampleRate }),
      ),
    );

    expect(calculateSpread(outputs.map(measureLoudnessLufs))).toBeLessThan(0.5);
  });
});

describe.each([16_000, 24_000, 96_000])('at %i Hz', sampleRate => {
  it.each<Partial<Sound>>([
    ...NOISE_VARIANTS,
    { noiseType: 'notched', centerHz: 16_000, notchWidthOct: 0.5 },
    ...AMBIENCE_IDS.map(ambience => ({ volume: 0, ambience })),
  ])('%j stays at a normal level', async sound => {
    const { left } = await renderNoise(sound, { durationSec: 0.5, sampleRate });

    expect(measureLevelDb(left)).toBeGreaterThan(-38);
    expect(measureLevelDb(left)).toBeLessThan(-18);
  });
});
