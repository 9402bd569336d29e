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
    await audioOutput.advanceTime(SETTLE_SEC);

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

    expect(getState().status).toBe('starting');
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
