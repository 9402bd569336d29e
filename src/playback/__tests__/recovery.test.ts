import {
  createNoiseSource,
  createPlaybackFixture,
  createRequest,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import { expectLoggedErrors } from '../../../dev/testing/loggedErrors';

jest.useFakeTimers();

async function failToStart() {
  const fixture = createPlaybackFixture();
  fixture.audioOutput.isAvailable = false;
  fixture.playback.play(createRequest());
  await fixture.audioOutput.advanceTime(SETTLE_SEC);
  return fixture;
}

describe('when audio cannot start', () => {
  it('reports the failure', async () => {
    expectLoggedErrors('playback.start');
    const { getState } = await failToStart();

    expect(getState()).toMatchObject({
      status: 'failed',
      reason: 'audioUnavailable',
    });
  });

  it('releases the audio session', async () => {
    expectLoggedErrors('playback.start');
    const { audioSession } = await failToStart();

    expect(audioSession.state).toBe('inactive');
  });

  it('does not start later by itself', async () => {
    expectLoggedErrors('playback.start');
    const { audioOutput, appLifecycle, getState } = await failToStart();
    audioOutput.isAvailable = true;
    appLifecycle.setIsInForeground(true);
    await audioOutput.advanceTime(600);

    expect(getState().status).toBe('failed');
  });

  it('plays after a retry', async () => {
    expectLoggedErrors('playback.start');
    const { playback, audioOutput, getState } = await failToStart();
    audioOutput.isAvailable = true;
    playback.resume();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getState().status).toBe('playing');
    expect(audioOutput.getOutputGain()).toBeGreaterThan(0);
  });

  it('reports a graph that cannot be built instead of throwing', async () => {
    expectLoggedErrors('playback.update', 'playback.start');
    const { playback, audioOutput, getState } = await startPlayback();
    audioOutput.contexts.forEach(context => {
      context.createIIRFilter = () => {
        throw new Error('Invalid filter coefficients');
      };
    });
    playback.updateSource(createNoiseSource({ noiseType: 'notched' }));
    await audioOutput.advanceTime(0);

    expect(getState()).toMatchObject({
      status: 'failed',
      reason: 'audioUnavailable',
    });
    expect(audioOutput.isRunning()).toBe(false);
  });
});

describe('when the stream fails', () => {
  it('continues at the next clock tick, with the same time left', async () => {
    const { playback, audioOutput, clock, getRelativeGain } =
      await startPlayback({ timerMin: 30 });
    audioOutput.failStream();
    clock.advanceTime(60);

    expect(playback.getRemainingSec()).toBeCloseTo(1797);
    await audioOutput.advanceTime(SETTLE_SEC);
    expect(getRelativeGain()).toBeCloseTo(1);
  });

  it('continues when the app returns to the foreground', async () => {
    const { audioOutput, appLifecycle, getState } = await startPlayback();
    audioOutput.failStream();
    appLifecycle.setIsInForeground(true);
    await audioOutput.advanceTime(0);

    expect(getState().status).toBe('playing');
  });

  it('keeps the audio session', async () => {
    const { audioOutput, audioSession } = await startPlayback();
    audioOutput.failStream();
    audioSession.emitEvent({ type: 'outputLost' });
    await audioOutput.advanceTime(0);

    expect(audioSession.state).toBe('exclusive');
  });

  it('does not continue on the speaker after an unreported loss of headphones', async () => {
    const { audioOutput, audioRoute, audioSession, getState } =
      await startPlayback();
    audioRoute.connectHeadphones();
    audioOutput.failStream();
    audioRoute.outputDevice = 'speaker';
    audioSession.emitEvent({ type: 'outputLost' });
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getState()).toMatchObject({
      status: 'paused',
      reason: 'headphonesDisconnected',
    });
  });

  it('is not moved to the speaker by a change of volume', async () => {
    const { playback, audioOutput, audioRoute } = await startPlayback();
    audioRoute.connectHeadphones();
    audioOutput.failStream();
    audioRoute.outputDevice = 'speaker';
    playback.updateSource(createNoiseSource({ volume: 0.5 }));
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(audioOutput.isRunning()).toBe(false);
  });

  it('replaces a context that failed during a pause', async () => {
    expectLoggedErrors('playback.start');
    const { playback, audioOutput } = await startPlayback();
    playback.pause();
    await audioOutput.advanceTime(SETTLE_SEC);
    audioOutput.failStream();
    playback.resume();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(audioOutput.contexts.map(({ state }) => state)).toEqual([
      'closed',
      'running',
    ]);
  });

  it('releases the audio session at stop without waiting for a fade', async () => {
    const { playback, audioOutput, audioSession } = await startPlayback();
    audioOutput.failStream();
    playback.stop();
    await audioOutput.advanceTime(0);

    expect(audioSession.state).toBe('inactive');
  });
});

describe('when the device is unavailable at the end of a call', () => {
  async function endCallWithOutage(outageSec: number) {
    expectLoggedErrors('playback.start');
    const fixture = await startPlayback({ origin: 'sleep' });
    const { audioOutput, audioRoute, audioSession } = fixture;
    audioRoute.connectHeadphones();
    audioSession.beginInterruption();
    audioOutput.isAvailable = false;
    audioSession.endInterruption();
    await audioOutput.advanceTime(outageSec);
    audioOutput.isAvailable = true;
    return fixture;
  }

  it.each([
    [0.1, 0.2],
    [5, 3],
    [590, 30],
  ])(
    'an outage of %f s is followed by sound within %f s',
    async (outageSec, delaySec) => {
      const { audioOutput, getState } = await endCallWithOutage(outageSec);
      await audioOutput.advanceTime(delaySec);

      expect(getState().status).toBe('playing');
    },
  );

  it('the retries end after ten minutes', async () => {
    const { audioOutput, getState } = await endCallWithOutage(620);
    await audioOutput.advanceTime(600);

    expect(getState().status).toBe('failed');
  });

  it('the audio session is kept between retries', async () => {
    const { audioSession } = await endCallWithOutage(5);

    expect(audioSession.state).toBe('exclusive');
  });

  it('the audio session is released after the last retry', async () => {
    const { audioSession } = await endCallWithOutage(620);

    expect(audioSession.state).toBe('inactive');
  });

  it('opening the app retries even after that', async () => {
    const { audioOutput, appLifecycle, getState } =
      await endCallWithOutage(620);
    appLifecycle.setIsInForeground(true);
    await audioOutput.advanceTime(0);

    expect(getState().status).toBe('playing');
  });

  it.each(['pause', 'stop'] as const)(
    '%s cancels the retries',
    async command => {
      const { playback, audioOutput } = await endCallWithOutage(5);
      playback[command]();
      await audioOutput.advanceTime(600);

      expect(audioOutput.isRunning()).toBe(false);
    },
  );

  it('a retry does not move the sound to the speaker', async () => {
    const { audioOutput, audioRoute } = await endCallWithOutage(5);
    audioRoute.outputDevice = 'speaker';
    await audioOutput.advanceTime(600);

    expect(audioOutput.isRunning()).toBe(false);
  });
});

it('resumes as soon as a call ends, although Play was refused during it', async () => {
  expectLoggedErrors('playback.start');
  const { playback, audioOutput, audioSession, getState } =
    await startPlayback();
  audioSession.beginInterruption();
  audioOutput.isAvailable = false;
  playback.resume();
  await audioOutput.advanceTime(100);
  audioOutput.isAvailable = true;
  audioSession.endInterruption();
  await audioOutput.advanceTime(0);

  expect(getState().status).toBe('playing');
});
