import { NativeAudioContext } from '../../../dev/nativeAudio/NativeAudioContext';
import {
  renderNativeNoise,
  startNativeNoise,
} from '../../../dev/nativeAudio/renderNative';
import {
  calculateSpread,
  measurePeak,
} from '../../../dev/testing/audio/levels';
import {
  measureLoudnessLufs,
  measureNotchDepthDb,
} from '../../../dev/testing/audio/noiseMetrics';
import { NOISE_TYPES } from '../../domain/schemas/sound';

it.each([250, 1000, 6000, 12_000])(
  'the notch at %i Hz is at least 80 dB deep',
  centerHz => {
    const { left } = renderNativeNoise({ noiseType: 'notched', centerHz }, 20);

    expect(
      measureNotchDepthDb(left, {
        centerHz,
        notchWidthOct: 1,
      }),
    ).toBeGreaterThan(80);
  },
);

it('all noise types are within 0.5 LU of each other', () => {
  const loudnesses = NOISE_TYPES.map(noiseType =>
    measureLoudnessLufs(renderNativeNoise({ noiseType }, 10)),
  );

  expect(calculateSpread(loudnesses)).toBeLessThan(0.5);
});

it('a volume change in the first render quantum does not overshoot', () => {
  const context = new NativeAudioContext();
  const graph = startNativeNoise(context, { noiseType: 'white', volume: 0.1 });

  graph.setLayerVolume('noise', 0.05);
  context.advanceTime(0.5);

  expect(measurePeak(context.renderAudio().left)).toBeLessThan(0.002);
});
