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
import { DEFAULT_SOUND, type Sound } from '../../domain/schemas/sound';
import { setLayerVolume } from '../../domain/sound/layers';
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

  it('of 0 on every layer gives silence', async () => {
    const { left } = await renderNoise(
      { volume: 0, binaural: 'relax', binauralVolume: 0 },
      { durationSec: 1 },
    );

    expect(measurePeak(left)).toBe(0);
  });
});

/** Returns the gain of a tone, relative to full volume, over the 20 ms after `timeSec`. */
async function measureGain(
  initialVolume: number,
  changes: [timeSec: number, volume: number][],
  timeSec: number,
) {
  const full = await renderTone({}, { durationSec: 0.1 });
  const { left } = await renderTone(
    { volume: initialVolume },
    {
      durationSec: timeSec + 0.02,
      controlGraph: (graph, scheduleAction) =>
        changes.forEach(([changeSec, volume]) =>
          scheduleAction(changeSec, () => graph.setVolume(volume)),
        ),
    },
  );
  return measurePeak(sliceSignal(left, timeSec)) / measurePeak(full.left);
}

describe('a volume change', () => {
  it.each([
    ['noise', 0.2],
    ['rain', 0],
    ['rain', 0.9],
    ['binaural', 0.9],
  ] as const)(
    'of the layer %s to %d reaches the level of a graph that was built with it',
    async (layerId, volume) => {
      const sound: Sound = {
        ...DEFAULT_SOUND,
        ambience: 'rain',
        binaural: 'relax',
      };
      const expected = await renderNoise(
        setLayerVolume(sound, layerId, volume),
        { durationSec: 3 },
      );

      const { left } = await renderNoise(sound, {
        durationSec: 3,
        controlGraph: (graph, scheduleAction) =>
          scheduleAction(0.1, () => graph.setLayerVolume(layerId, volume)),
      });

      expect(measureLevelDb(sliceSignal(left, 2.5))).toBeCloseTo(
        measureLevelDb(sliceSignal(expected.left, 2.5)),
        1,
      );
    },
  );

  it.each([
    [0.2, 0.48],
    [1, 0.95],
  ])(
    'rises slowly: after %d s, the gain is %d',
    async (elapsedSec, expected) => {
      expect(await measureGain(0, [[0.1, 1]], 0.1 + elapsedSec)).toBeCloseTo(
        expected,
        1,
      );
    },
  );

  it('falls within 0.15 s', async () => {
    expect(await measureGain(1, [[0.1, 0]], 0.25)).toBeLessThan(0.01);
  });

  it('keeps rising slowly when the target is lowered during a rise', async () => {
    expect(
      await measureGain(
        0,
        [
          [0.1, 1],
          [0.15, 0.99],
        ],
        0.3,
      ),
    ).toBeLessThan(0.5);
  });

  it('adds no click when called on every slider event', async () => {
    const steady = await renderTone({ frequencyHz: 250 }, { durationSec: 1 });

    const { left } = await renderTone(
      { frequencyHz: 250 },
      {
        durationSec: 2,
        controlGraph: (graph, scheduleAction) =>
          createRange(100).forEach(index =>
            scheduleAction(0.1 + index / 60, () => graph.setVolume(index % 2)),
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
        controlGraph: graph => graph.setVolume(0.05),
      },
    );

    expect(measurePeak(left)).toBeLessThan(0.0011);
  });
});
