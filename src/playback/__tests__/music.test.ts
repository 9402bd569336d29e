import {
  createMusicSource,
  createRequest,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import { renderRecording } from '../../../dev/audio/renderRecording';
import { measureLevelDb } from '../../../dev/testing/audio/levels';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import type { Music } from '../PlaybackState';

jest.useFakeTimers();

/** The fake file is a 440 Hz sine of 180 s. */
function startMusic(changes?: Partial<Music>) {
  return startPlayback({ origin: 'music', source: createMusicSource(changes) });
}

describe('an unplayable file', () => {
  it('fails, and leaves the output silent', async () => {
    const { playback, audioOutput, getState } = await startPlayback();
    audioOutput.musicDurationSec = null;
    playback.play(
      createRequest({ origin: 'music', source: createMusicSource() }),
    );
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getState()).toMatchObject({
      status: 'failed',
      reason: 'unplayableFile',
    });
    expect(audioOutput.isRunning()).toBe(false);
  });
});

describe('the end of the file', () => {
  it('stops playback and records the session', async () => {
    const { audioOutput, store, getState } = await startMusic();
    await audioOutput.advanceTime(600);

    expect(getState().status).toBe('stopped');
    expect(store.getState().sessions).toMatchObject([
      { mode: 'music', durationSec: 180 },
    ]);
  });

  it('wraps to the start with repeat on', async () => {
    const { playback, audioOutput } = await startMusic({ shouldRepeat: true });
    await audioOutput.advanceTime(187);

    expect(playback.getMusicPositionSec()).toBeCloseTo(10);
  });

  it('follows a change of repeat during playback', async () => {
    const { playback, audioOutput, getState } = await startMusic();
    playback.updateSource(createMusicSource({ shouldRepeat: true }));
    await audioOutput.advanceTime(600);

    expect(getState().status).toBe('playing');
  });
});

describe('the position', () => {
  it('is the seek target at once', async () => {
    const { playback } = await startMusic();
    playback.seekMusic(100);

    expect(playback.getMusicPositionSec()).toBe(100);
  });

  it('advances from the seek target', async () => {
    const { playback, audioOutput } = await startMusic();
    playback.seekMusic(100);
    await audioOutput.advanceTime(10);

    expect(playback.getMusicPositionSec()).toBeCloseTo(110, 0);
  });

  it('can be set during a pause', async () => {
    const { playback, audioOutput } = await startMusic();
    playback.pause();
    playback.seekMusic(100);
    playback.resume();
    await audioOutput.advanceTime(10);

    expect(playback.getMusicPositionSec()).toBeCloseTo(110);
  });

  it('survives a call', async () => {
    const { playback, audioOutput, audioSession } = await startMusic();
    audioSession.beginInterruption();
    await audioOutput.advanceTime(600);
    audioSession.endInterruption();
    await audioOutput.advanceTime(10);

    expect(playback.getMusicPositionSec()).toBeCloseTo(13);
  });

  it('is 0 for another file', async () => {
    const { playback } = await startMusic();
    playback.updateSource(createMusicSource({ path: '/music/other.mp3' }));

    expect(playback.getMusicPositionSec()).toBe(0);
  });
});

describe('retuning', () => {
  it.each(['centerHz', 'secondCenterHz'])(
    'moves the notch at %s',
    async field => {
      const notch = { centerHz: 250, secondCenterHz: 8000 };
      const { playback, audioOutput } = await startMusic(notch);
      playback.updateSource(createMusicSource({ ...notch, [field]: 440 }));
      await audioOutput.advanceTime(SETTLE_SEC);
      const { left } = await renderRecording(audioOutput);
      const attenuationDb =
        measureLevelDb(sliceSignal(left, 2, 3)) -
        measureLevelDb(sliceSignal(left, 5, 6));

      expect(attenuationDb).toBeGreaterThan(80);
    },
  );

  it('keeps the position', async () => {
    const { playback, audioOutput } = await startMusic();
    playback.updateSource(createMusicSource({ notchWidthOct: 2 }));
    await audioOutput.advanceTime(10);

    expect(playback.getMusicPositionSec()).toBeCloseTo(13);
  });
});
