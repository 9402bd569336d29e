import filter from 'digital-filter/core/filter.js';
import { createSeededRandom } from '../../../dev/fakes/createSeededRandom';
import {
  NativeAudioContext,
  RENDERER_PATHS,
} from '../../../dev/nativeAudio/NativeAudioContext';
import { startNativeNoise } from '../../../dev/nativeAudio/renderNative';
import { measureLevelDb, measurePeak } from '../../../dev/testing/audio/levels';
import type { Signal } from '../../../dev/testing/audio/Signal';
import {
  AMBIENCE_IDS,
  NOISE_TYPES,
  type Sound,
} from '../../domain/schemas/sound';
import type { AudioParam } from '../../services/AudioNodeFactory';
import { designBrownFilter } from '../filters/colorFilters';

function subtractSamples(signal: Signal, subtrahends: Float32Array): Signal {
  const samples = signal.samples.map(
    (sample, index) => sample - subtrahends[index]!,
  );
  return { ...signal, samples };
}

/** Renders the left channel with and without the patch. */
function renderDifference(context: NativeAudioContext) {
  const reference = context.renderAudio(RENDERER_PATHS.reference).left;
  const patched = context.renderAudio(RENDERER_PATHS.patched).left;
  return { reference, difference: subtractSamples(patched, reference.samples) };
}

function createNoiseSource(context: NativeAudioContext, frameCount: number) {
  const random = createSeededRandom(1);
  const buffer = context.createBuffer(1, frameCount, context.sampleRate);
  const samples = buffer.getChannelData(0);
  samples.set(samples.map(() => random() - 0.5));
  const source = context.createBufferSource();
  source.buffer = buffer;
  return { source, samples };
}

type Automation = (param: AudioParam, context: NativeAudioContext) => void;

const AUTOMATIONS: Record<string, Automation> = {
  'a step inside a render quantum': param => param.setValueAtTime(0.9, 0.1003),
  'a pulse shorter than a render quantum': param => {
    param.setValueAtTime(0.9, 0.0995);
    param.setValueAtTime(0.5, 0.1005);
  },
  'a ramp after a flat ramp': param => {
    param.linearRampToValueAtTime(0.5, 0.2003);
    param.linearRampToValueAtTime(0, 0.7003);
  },
  'a ramp of eight hours': param => param.linearRampToValueAtTime(0, 8 * 3600),
  'a glide until it has converged': param =>
    param.setTargetAtTime(0.9, 0.1003, 0.03),
  'a canceled ramp': (param, context) => {
    param.linearRampToValueAtTime(0, 1);
    context.advanceTime(0.3);
    param.cancelScheduledValues(0.31);
    param.setTargetAtTime(0.9, 0.4003, 0.1);
  },
};

describe.each(['gain', 'pan'] as const)('the automation of %s', paramName => {
  it.each(Object.entries(AUTOMATIONS))(
    'is unchanged for %s',
    (_, automateParam) => {
      const context = new NativeAudioContext();
      const source = context.createConstantSource();
      const gainNode = context.createDownmixNode();
      const panner = context.createStereoPanner();
      source.connect(gainNode);
      gainNode.connect(panner);
      panner.connect(context.destination);
      source.start(0);
      const param = { gain: gainNode.gain, pan: panner.pan }[paramName];
      param.value = 0.5;

      automateParam(param, context);
      context.advanceTime(1);

      const { reference, difference } = renderDifference(context);
      expect(measurePeak(difference) / measurePeak(reference)).toBe(0);
    },
  );
});

it.each([0.001, 0.37, 1.5, -0.37])(
  'a loop at a playback rate of %d changes by rounding only',
  playbackRate => {
    const context = new NativeAudioContext();
    const { source } = createNoiseSource(context, 1000);
    source.loop = true;
    source.playbackRate.value = playbackRate;
    source.connect(context.destination);
    source.start(0.0103);
    source.stop(0.9003);

    context.advanceTime(1);

    const { reference, difference } = renderDifference(context);
    expect(measurePeak(difference) / measurePeak(reference)).toBeLessThan(1e-6);
  },
);

// Its poles are so close to 1 that the unpatched 32-bit arithmetic shows in brown noise.
it('the high-pass of brown noise moves closer to 64-bit arithmetic', () => {
  const context = new NativeAudioContext();
  const { source, samples } = createNoiseSource(context, context.sampleRate);
  const { b0, b1, b2, a1, a2 } = designBrownFilter(context.sampleRate)[0]!;
  const filterNode = context.createIIRFilter([b0, b1, b2], [1, a1, a2]);
  source.connect(filterNode);
  filterNode.connect(context.destination);
  source.start(0);
  const expectedSamples = filter(samples.slice(), {
    coefs: [{ b0, b1, b2, a1: Math.fround(a1), a2: Math.fround(a2) }],
  });

  context.advanceTime(1);

  const measureErrorDb = (rendererPath: string) =>
    measureLevelDb(
      subtractSamples(context.renderAudio(rendererPath).left, expectedSamples),
    );
  expect(
    measureErrorDb(RENDERER_PATHS.patched) -
      measureErrorDb(RENDERER_PATHS.reference),
  ).toBeLessThan(-10);
});

it.each<Partial<Sound>>([
  ...NOISE_TYPES.filter(noiseType => noiseType !== 'brown').map(noiseType => ({
    noiseType,
  })),
  ...AMBIENCE_IDS.map(ambience => ({ ambience })),
])('%j with a volume glide changes by less than −60 dB', sound => {
  const context = new NativeAudioContext();
  const graph = startNativeNoise(context, sound);
  context.advanceTime(1);

  graph.setLayerVolume('noise', 0.5);
  context.advanceTime(1);

  const { reference, difference } = renderDifference(context);
  expect(measureLevelDb(difference) - measureLevelDb(reference)).toBeLessThan(
    -60,
  );
});
