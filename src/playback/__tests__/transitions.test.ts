import {
  createMusicSource,
  createNoiseSource,
  createPlaybackFixture,
  createRequest,
  createToneSource,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import { renderRecording } from '../../../dev/audio/renderRecording';
import {
  measureEnvelopeDb,
  measureLevelDb,
  measureMaxStep,
  measurePeak,
} from '../../../dev/testing/audio/levels';
import { type Signal, sliceSignal } from '../../../dev/testing/audio/Signal';
import {
  createBand,
  getBandPowerFraction,
  measureSpectrum,
} from '../../../dev/testing/audio/spectrum';
import type { Playback } from '../Playback';
import type { PlaybackSource } from '../PlaybackState';

jest.useFakeTimers();

const TONE = createToneSource();
const MUSIC = createMusicSource();

/** On a low sine, a click is a step between samples that the steady signal never makes. */
function expectSmoothSignal(signal: Signal, steadySignal: Signal) {
  expect(measureMaxStep(signal) / measureMaxStep(steadySignal)).toBeLessThan(
    1.05,
  );
  expect(measurePeak(signal) / measurePeak(steadySignal)).toBeLessThan(1.05);
}

describe('rendered output has no click and no overshoot', () => {
  it.each<[string, PlaybackSource, (playback: Playback) => void]>([
    ['a tone starts and stops', TONE, playback => playback.stop()],
    ['music starts and pauses', MUSIC, playback => playback.pause()],
    [
      'the volume drops',
      TONE,
      playback => playback.updateSource(createToneSource({ volume: 0.1 })),
    ],
    [
      'a tone moves to one ear',
      TONE,
      playback => playback.updateSource(createToneSource({ ear: 'left' })),
    ],
    [
      'a tone moves to the other ear',
      TONE,
      playback => playback.updateSource(createToneSource({ ear: 'right' })),
    ],
    [
      'music is retuned',
      MUSIC,
      playback =>
        playback.updateSource(createMusicSource({ notchWidthOct: 2 })),
    ],
    ['a timer is set', TONE, playback => playback.setTimer(1)],
  ])('when %s', async (_name, source, runCommand) => {
    const { playback, audioOutput } = await startPlayback({ source });
    runCommand(playback);
    await audioOutput.advanceTime(1);
    const { left } = await renderRecording(audioOutput);

    expectSmoothSignal(left, sliceSignal(left, 2, 3));
  });

  it.each([
    ['tone', TONE],
    ['music', MUSIC],
  ])('when a %s source resumes during its fade-out', async (_name, source) => {
    const { playback, audioOutput } = await startPlayback({ source });
    playback.pause();
    playback.resume();
    await audioOutput.advanceTime(1);
    const { left } = await renderRecording(audioOutput);

    expectSmoothSignal(left, sliceSignal(left, 2, 3));
  });
});

describe('a timer that is extended halfway through its fade', () => {
  async function renderExtension() {
    const { playback, audioOutput } = await startPlayback({
      source: TONE,
      timerMin: 1,
    });
    await audioOutput.advanceTime(27);
    playback.setTimer(15);
    await audioOutput.advanceTime(4);
    return (await renderRecording(audioOutput)).left;
  }

  it('causes no click and no overshoot', async () => {
    const signal = await renderExtension();

    expectSmoothSignal(signal, sliceSignal(signal, 33, 34));
  });

  it('continues from the faded level', async () => {
    const signal = await renderExtension();

    expect(
      measurePeak(sliceSignal(signal, 30, 30.05)) / measurePeak(signal),
    ).toBeCloseTo(0.5);
  });
});

describe('rendered noise', () => {
  it.each([
    [0.55, -12],
    [1.05, -6],
    [2.15, 0],
  ])(
    'fades in over 2 s: at %f s, the level is %i dB',
    async (timeSec, levelDb) => {
      const { audioOutput } = await startPlayback({
        source: createNoiseSource({ noiseType: 'white' }),
      });
      const { left } = await renderRecording(audioOutput);
      const window = sliceSignal(left, timeSec - 0.1, timeSec + 0.1);

      expect(
        measureLevelDb(window) - measureLevelDb(sliceSignal(left, 2.5)),
      ).toBeCloseTo(levelDb, 0);
    },
  );

  it('never gets louder after a stop during the fade-in', async () => {
    const { playback, audioOutput } = createPlaybackFixture();
    playback.play(
      createRequest({ source: createNoiseSource({ noiseType: 'white' }) }),
    );
    await audioOutput.advanceTime(0.5);
    playback.stop();
    await audioOutput.advanceTime(1);
    const { left } = await renderRecording(audioOutput);

    expect(
      measurePeak(sliceSignal(left, 0.5)) /
        measurePeak(sliceSignal(left, 0, 0.5)),
    ).toBeLessThan(1.05);
  });
});

describe('five presets tapped within a second', () => {
  async function renderTaps() {
    const createPreset = (centerHz: number) =>
      createNoiseSource({ noiseType: 'notched', centerHz, notchWidthOct: 0.5 });
    const { playback, audioOutput } = await startPlayback({
      source: createPreset(500),
    });
    for (const centerHz of [600, 700, 800, 900, 2000]) {
      playback.play(createRequest({ source: createPreset(centerHz) }));
      await audioOutput.advanceTime(0.1);
    }
    await audioOutput.advanceTime(SETTLE_SEC);
    return (await renderRecording(audioOutput)).left;
  }

  it('leave only the last one playing', async () => {
    const spectrum = measureSpectrum(sliceSignal(await renderTaps(), 4), 4096);
    // Any earlier preset would fill the last one's notch.
    expect(getBandPowerFraction(spectrum, createBand(2000, 0.4))).toBeLessThan(
      1e-6,
    );
  });

  it('never exceed the steady level by 1 dB', async () => {
    const signal = await renderTaps();
    const steadyLevelDb = Math.max(
      measureLevelDb(sliceSignal(signal, 2.1, 3)),
      measureLevelDb(sliceSignal(signal, 4)),
    );

    expect(
      Math.max(...measureEnvelopeDb(signal, 0.05)) - steadyLevelDb,
    ).toBeLessThan(1);
  });
});
