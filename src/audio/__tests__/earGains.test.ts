import { measureLevelDb } from '../../../dev/testing/audio/levels';
import {
  EQUAL_EAR_GAINS,
  renderNoise,
  renderTone,
  STANDARD_SAMPLE_RATES,
} from '../../../dev/testing/audio/renderGraphs';
import {
  generateSine,
  renderMusic,
} from '../../../dev/testing/audio/renderMusic';
import type { RenderOptions } from '../../../dev/testing/audio/renderOffline';
import type { StereoSignal } from '../../../dev/testing/audio/Signal';
import type { EarGains } from '../../domain/hearing/earGains';
import { convertDbToGain } from '../../utils/math';

type Renderer = (
  options: RenderOptions & { earGains: EarGains },
) => Promise<StereoSignal>;

const RENDERERS: Record<string, Renderer> = {
  noise: options => renderNoise({}, options),
  ambience: options => renderNoise({ volume: 0, ambience: 'rain' }, options),
  'binaural beats': options =>
    renderNoise({ noiseType: 'white', binaural: 'focus' }, options),
  'a tone': options => renderTone({}, options),
  'mono music': options =>
    renderMusic({}, { ...options, channels: [generateSine] }),
  'stereo music': options =>
    renderMusic({}, { ...options, channels: [generateSine, generateSine] }),
};

describe.each(STANDARD_SAMPLE_RATES)('at %i Hz', sampleRate => {
  describe.each([
    { leftDb: -10, rightDb: 0 },
    { leftDb: 0, rightDb: -2.5 },
  ])('ear gains of $leftDb and $rightDb dB', ({ leftDb, rightDb }) => {
    it.each(Object.entries(RENDERERS))(
      'apply to %s',
      async (_, renderSignal) => {
        const options = { durationSec: 0.25, sampleRate };
        const earGains = {
          left: convertDbToGain(leftDb),
          right: convertDbToGain(rightDb),
        };
        const reference = await renderSignal({
          ...options,
          earGains: EQUAL_EAR_GAINS,
        });

        const { left, right } = await renderSignal({ ...options, earGains });

        expect(
          measureLevelDb(left) - measureLevelDb(reference.left),
        ).toBeCloseTo(leftDb, 1);
        expect(
          measureLevelDb(right) - measureLevelDb(reference.right),
        ).toBeCloseTo(rightDb, 1);
      },
    );
  });
});
