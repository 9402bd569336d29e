import type { Tone } from '../../src/domain/hearing/tone';
import type { EarCalibration } from '../../src/domain/schemas/calibration';
import { DEFAULT_SOUND, type Sound } from '../../src/domain/schemas/sound';
import { createPlayback } from '../../src/playback/createPlayback';
import type { Music, PlaybackRequest } from '../../src/playback/PlaybackState';
import { FAKE_NOW } from '../fakes/FakeClock';
import { createTestContext } from '../testing/createTestContext';
import type { TestOptions } from '../testing/createTestServices';
import { RECORDING_SAMPLE_RATE } from './renderRecording';

/** Longer than every fade-in, fade-out and crossfade. */
export const SETTLE_SEC = 3;

/** The left ear hears 12 dB better, so it is attenuated by 6 dB. */
export const UNEVEN_CALIBRATIONS: EarCalibration[] = [
  {
    ear: 'left',
    thresholds: [500, 1000, 2000].map(freqHz => ({
      freqHz,
      level: -60,
      outOfRange: null,
    })),
    updatedAt: FAKE_NOW,
  },
  {
    ear: 'right',
    thresholds: [500, 1000, 2000].map(freqHz => ({
      freqHz,
      level: -48,
      outOfRange: null,
    })),
    updatedAt: FAKE_NOW,
  },
];

export function createNoiseSource(
  changes: Partial<Sound> = {},
  presetId: string | null = null,
) {
  return {
    kind: 'noise',
    sound: { ...DEFAULT_SOUND, centerHz: 2000, ...changes },
    presetId,
    masterVolume: null,
  } as const;
}

export function createToneSource(changes: Partial<Tone> = {}) {
  const tone: Tone = {
    toneType: 'pure',
    frequencyHz: 250,
    volume: 0.5,
    ear: 'both',
    isPulsed: false,
    ...changes,
  };
  return { kind: 'tone', tone } as const;
}

export function createMusicSource(changes: Partial<Music> = {}) {
  const music: Music = {
    title: 'Canción 1',
    path: '/music/track.mp3',
    centerHz: 2000,
    notchWidthOct: 1,
    volume: 0.5,
    shouldRepeat: false,
    ...changes,
  };
  return { kind: 'music', music } as const;
}

export function createRequest(
  changes: Partial<PlaybackRequest> = {},
): PlaybackRequest {
  return {
    origin: 'sounds',
    source: createNoiseSource(),
    timerMin: null,
    ...changes,
  };
}

export type PlaybackFixture = ReturnType<typeof createPlaybackFixture>;

/** Creates a stopped playback on fakes, with an empty listening history. */
export function createPlaybackFixture(data?: TestOptions['data']) {
  const context = createTestContext({ data: { sessions: [], ...data } });
  context.services.audioOutput.sampleRate = RECORDING_SAMPLE_RATE;
  const playback = createPlayback(context);
  return {
    ...context,
    ...context.services,
    playback,
    getState: playback.stateStore.getState,
  };
}

/** Creates a fixture that has been playing for `SETTLE_SEC`. */
export async function startPlayback(
  request?: Partial<PlaybackRequest>,
  data?: TestOptions['data'],
) {
  const fixture = createPlaybackFixture(data);
  fixture.playback.play(createRequest(request));
  await fixture.audioOutput.advanceTime(SETTLE_SEC);
  const steadyGain = fixture.audioOutput.getOutputGain();
  return {
    ...fixture,
    /** Returns the output level as a fraction of the level after the first fade-in. */
    getRelativeGain: () => fixture.audioOutput.getOutputGain() / steadyGain,
  };
}
