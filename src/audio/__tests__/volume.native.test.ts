import { NativeAudioContext } from '../../../dev/nativeAudio/NativeAudioContext';
import { startNativeNoise } from '../../../dev/nativeAudio/renderNative';
import {
  measureCorrelation,
  measurePeak,
} from '../../../dev/testing/audio/levels';
import { type Signal, sliceSignal } from '../../../dev/testing/audio/Signal';
import type { Sound } from '../../domain/schemas/sound';
import type { LayerId } from '../../domain/sound/layers';

/** Renders white noise, and sets `layerId` to each of `volumes` in turn for one second. */
function renderVolumeSteps(
  sound: Partial<Sound>,
  layerId: LayerId,
  volumes: number[],
): Signal {
  const context = new NativeAudioContext();
  const graph = startNativeNoise(context, { noiseType: 'white', ...sound });
  for (const volume of volumes) {
    graph.setLayerVolume(layerId, volume);
    context.advanceTime(1);
  }
  return context.renderAudio().left;
}

it('a volume change in the first render quantum does not overshoot', () => {
  expect(
    measurePeak(renderVolumeSteps({ volume: 0.1 }, 'noise', [0.05])),
  ).toBeLessThan(0.002);
});

describe('the only layer, muted at 1 s and raised again at 2 s', () => {
  let output: Signal;

  /** Returns the gain, relative to full volume, over the 10 ms before `timeSec`. */
  function measureGain(timeSec: number): number {
    return (
      measurePeak(sliceSignal(output, timeSec - 0.01, timeSec)) /
      measurePeak(output)
    );
  }

  beforeAll(() => {
    output = renderVolumeSteps({}, 'noise', [1, 0, 1]);
  });

  it('falls within 0.15 s', () => {
    expect(measureGain(1.15)).toBeLessThan(0.01);
  });

  it.each([
    [2.02, 0.06],
    [2.2, 0.45],
    [3, 0.95],
  ])('rises slowly: at %d s, the gain is %d', (timeSec, expectedGain) => {
    expect(measureGain(timeSec)).toBeCloseTo(expectedGain, 1);
  });
});

it('a layer that joins and leaves does not interrupt the others', () => {
  const sound = { ambience: 'ocean', ambienceVolume: 0 } as const;
  const steady = renderVolumeSteps(sound, 'ocean', [0, 0, 0]);

  const changed = renderVolumeSteps(sound, 'ocean', [0, 0.01, 0]);

  expect(measureCorrelation(steady, changed)).toBeCloseTo(1, 6);
});

it('binaural beats keep their amplitude when the noise is muted', () => {
  const output = renderVolumeSteps(
    { volume: 0, binaural: 'relax' },
    'binaural',
    [1],
  );

  expect(measurePeak(output)).toBeCloseTo(0.05, 3);
});
