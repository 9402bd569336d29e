import { renderNativeNoise } from '../../../dev/nativeAudio/renderNative';
import {
  measureCorrelation,
  measureEnvelopeDb,
  measureKurtosis,
  measureLevelDb,
} from '../../../dev/testing/audio/levels';
import {
  filterBand,
  measureLoudnessLufs,
} from '../../../dev/testing/audio/noiseMetrics';
import type { StereoSignal } from '../../../dev/testing/audio/Signal';
import { AMBIENCE_IDS } from '../../domain/schemas/sound';

describe.each(AMBIENCE_IDS)('%s', ambience => {
  let output: StereoSignal;

  beforeAll(() => {
    output = renderNativeNoise({ volume: 0, ambience }, 60);
  });

  it('is within 0.5 LU of −28 LUFS at full volume', () => {
    expect(measureLoudnessLufs(output)).toBeCloseTo(-28, 0);
  });

  it('is uncorrelated between the ears', () => {
    expect(
      Math.abs(measureCorrelation(output.left, output.right)),
    ).toBeLessThan(0.1);
  });

  it('has the same level in both ears, within 1 dB', () => {
    expect(
      Math.abs(measureLevelDb(output.left) - measureLevelDb(output.right)),
    ).toBeLessThan(1);
  });

  it('never exceeds its mean level by 7 dB for 0.4 s', () => {
    const maxLevelDb = Math.max(...measureEnvelopeDb(output.left, 0.4));

    expect(maxLevelDb - measureLevelDb(output.left)).toBeLessThan(7);
  });
});

it('rain has distinct droplets between 2 and 8 kHz', () => {
  const { left } = renderNativeNoise({ volume: 0, ambience: 'rain' }, 12);

  expect(measureKurtosis(filterBand(left, [2000, 8000]))).toBeGreaterThan(9);
});

it.each([
  ['crickets', 4000],
  ['chimes', 2000],
] as const)(
  '%s keep their loudness under a notch at their pitch of %i Hz',
  (ambience, centerHz) => {
    const sound = { volume: 0, ambience, centerHz, notchWidthOct: 2 };
    const plain = renderNativeNoise(sound, 20);

    const notched = renderNativeNoise({ ...sound, noiseType: 'notched' }, 20);

    expect(
      Math.abs(measureLoudnessLufs(notched) - measureLoudnessLufs(plain)),
    ).toBeLessThan(1);
  },
);
