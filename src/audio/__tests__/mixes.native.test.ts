import { renderNativeNoise } from '../../../dev/nativeAudio/renderNative';
import { measurePeak } from '../../../dev/testing/audio/levels';
import { createFullMix, EXTREME_TONES } from '../../../dev/testing/audio/mixes';
import {
  measureLoudnessLufs,
  measureNotchDepthDb,
} from '../../../dev/testing/audio/noiseMetrics';
import {
  AMBIENCE_IDS,
  DEFAULT_SOUND,
  NOISE_TYPES,
  type Sound,
} from '../../domain/schemas/sound';
import { scaleSound } from '../../domain/sound/soundVolume';

type NamedSound = [name: string, sound: Sound];

const NOISES = NOISE_TYPES.map((noiseType): NamedSound => [
  noiseType,
  { ...DEFAULT_SOUND, noiseType },
]);
const LONE_AMBIENCES = AMBIENCE_IDS.map((ambience): NamedSound => [
  ambience,
  { ...DEFAULT_SOUND, volume: 0, ambience },
]);
const FULL_MIXES: NamedSound[] = [
  [
    'a deep five-layer mix',
    createFullMix(['rain', 'ocean', 'wind'], {
      noiseType: 'notched',
      notchBase: 'brown',
      centerHz: 250,
      notchWidthOct: 2,
    }),
  ],
  [
    'a bright five-layer mix',
    createFullMix(['stream', 'crickets', 'chimes'], {
      noiseType: 'notched',
      notchBase: 'pink',
    }),
  ],
];

describe('at the limits of bass and treble', () => {
  it.each([...NOISES, ...LONE_AMBIENCES, ...FULL_MIXES])(
    '%s keeps its loudness within 0.5 LU',
    (_, sound) => {
      const flatLufs = measureLoudnessLufs(renderNativeNoise(sound, 10));

      const changesLu = EXTREME_TONES.map(tone =>
        Math.abs(
          measureLoudnessLufs(renderNativeNoise({ ...sound, ...tone }, 10)) -
            flatLufs,
        ),
      );

      expect(Math.max(...changesLu)).toBeLessThan(0.5);
    },
  );

  it.each([
    ...[...NOISES, ...LONE_AMBIENCES].map(([name, sound]): NamedSound => [
      name,
      scaleSound(sound, 1),
    ]),
    ...FULL_MIXES,
  ])('%s at the highest volume peaks below 0.9', (_, sound) => {
    const peaks = EXTREME_TONES.map(tone =>
      measurePeak(renderNativeNoise({ ...sound, ...tone }, 4).left),
    );

    expect(Math.max(...peaks)).toBeLessThan(0.9);
  });
});

describe.each([
  { centerHz: 250, notchWidthOct: 0.5 },
  { centerHz: 250, notchWidthOct: 2 },
  { centerHz: 4000, notchWidthOct: 2 },
  { centerHz: 12_000, notchWidthOct: 1 },
])('a $notchWidthOct octave notch at $centerHz Hz', notch => {
  // This tilt raises the stop band over the pass band below it, and drives rain into the soft clipper.
  const shape = {
    ...notch,
    noiseType: 'notched',
    bassDb: -12,
    trebleDb: 12,
    binaural: 'none',
  } as const;

  it.each([...LONE_AMBIENCES, ...FULL_MIXES])(
    'stays 80 dB deep in %s at the highest volume',
    (_, sound) => {
      const { left } = renderNativeNoise(
        scaleSound({ ...sound, ...shape }, 1),
        3,
      );

      expect(measureNotchDepthDb(left, notch)).toBeGreaterThan(80);
    },
  );
});
