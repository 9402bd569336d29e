import {
  measureLevelDb,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio/levels';
import {
  renderNoise,
  renderTone,
} from '../../../dev/testing/audio/renderGraphs';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import { createRange } from '../../utils/math';

describe('volume', () => {
  it('is 12 dB lower at half of the slider', async () => {
    const full = await renderNoise({ volume: 1 }, { durationSec: 1 });
    const half = await renderNoise({ volume: 0.5 }, { durationSec: 1 });

    expect(measureLevelDb(half.left) - measureLevelDb(full.left)).toBeCloseTo(
      -12.04,
      1,
    );
  });

  it('silences the binaural tones together with the noise', async () => {
    const { left } = await renderNoise(
      { volume: 0, binaural: 'relax' },
      { durationSec: 1 },
    );

    expect(measurePeak(left)).toBe(0);
  });
});

describe('setVolumes', () => {
  it.each([
    { volume: 0.2, ambienceVolume: 0.9 },
    { volume: 0.9, ambienceVolume: 0.2 },
    { volume: 0 },
  ])(
    'with %j reaches the level of a graph that was built with it',
    async volumes => {
      const sound = {
        ambience: 'rain',
        volume: 0.5,
        ambienceVolume: 0.5,
      } as const;
      const expected = await renderNoise(
        { ...sound, ...volumes },
        { durationSec: 1 },
      );

      const { left } = await renderNoise(sound, {
        durationSec: 1,
        controlGraph: (graph, scheduleAction) =>
          scheduleAction(0.1, () => graph.setVolumes(volumes)),
      });

      expect(measureLevelDb(sliceSignal(left, 0.5))).toBeCloseTo(
        measureLevelDb(sliceSignal(expected.left, 0.5)),
        1,
      );
    },
  );

  it('adds no click when called on every slider event', async () => {
    const steady = await renderTone({ frequencyHz: 250 }, { durationSec: 1 });

    const { left } = await renderTone(
      { frequencyHz: 250 },
      {
        durationSec: 2,
        controlGraph: (graph, scheduleAction) =>
          createRange(100).forEach(index =>
            scheduleAction(0.1 + index / 60, () =>
              graph.setVolumes({ volume: index % 2 }),
            ),
          ),
      },
    );

    expect(measureMaxStep(left) / measureMaxStep(steady.left)).toBeLessThan(
      1.05,
    );
  });

  it('does not overshoot when called before the first frame is rendered', async () => {
    const { left } = await renderTone(
      { volume: 0.1 },
      {
        durationSec: 0.5,
        controlGraph: graph => graph.setVolumes({ volume: 0.05 }),
      },
    );

    expect(measurePeak(left)).toBeLessThan(0.0011);
  });
});
