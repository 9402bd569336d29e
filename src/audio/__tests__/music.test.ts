import { measureLevelDb, measurePeak } from '../../../dev/testing/audio/levels';
import {
  generateSine,
  renderMusic,
} from '../../../dev/testing/audio/renderMusic';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import { clamp } from '../../utils/math';

const generateClippedSine = (frameIndex: number) =>
  clamp(4 * generateSine(frameIndex), -1, 1);
const generateSilence = () => 0;

describe('the music graph', () => {
  it.each([
    [1, -9.03],
    [0.5, -21.07],
  ])(
    'at volume %d plays a full-scale sine at %d dB',
    async (volume, expectedDb) => {
      const { left } = await renderMusic(
        { volume },
        { durationSec: 1, channels: [generateSine] },
      );

      expect(measureLevelDb(sliceSignal(left, 0.5))).toBeCloseTo(expectedDb, 1);
    },
  );

  it('keeps the channels separate when the ear gains are equal', async () => {
    const { right } = await renderMusic(
      {},
      { durationSec: 1, channels: [generateSine, generateSilence] },
    );

    expect(measurePeak(right)).toBe(0);
  });

  it.each([{ centerHz: 4000 }, { centerHz: 2000, secondCenterHz: 8000 }])(
    'keeps a clipped recording below full scale with %j',
    async notch => {
      const { left } = await renderMusic(notch, {
        durationSec: 1,
        channels: [generateClippedSine],
      });

      expect(measurePeak(left)).toBeLessThan(1);
    },
  );
});
