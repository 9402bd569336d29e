import {
  createPlaybackFixture,
  createRequest,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';

jest.useFakeTimers();

async function interruptPlayback() {
  const fixture = await startPlayback({ origin: 'sleep', timerMin: 30 });
  fixture.audioRoute.connectHeadphones();
  fixture.audioSession.beginInterruption();
  await fixture.audioOutput.advanceTime(300);
  return fixture;
}

describe('a call or an alarm', () => {
  it('silences playback with the reason interruption', async () => {
    const { getState, getRelativeGain } = await interruptPlayback();

    expect(getState()).toMatchObject({
      status: 'paused',
      reason: 'interruption',
    });
    expect(getRelativeGain()).toBe(0);
  });

  it('cancels a start that is in progress', async () => {
    const { playback, audioOutput, audioSession } = createPlaybackFixture();
    playback.play(createRequest());
    audioSession.beginInterruption();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(audioOutput.isRunning()).toBe(false);
  });

  it.each([
    [0, 0],
    [1.05, 0.5],
    [2.05, 1],
  ])(
    'ramps back to the same level: %f s after its end, the gain is %f',
    async (elapsedSec, gain) => {
      const { audioOutput, audioSession, getRelativeGain } =
        await interruptPlayback();
      audioSession.endInterruption();
      await audioOutput.advanceTime(elapsedSec);

      expect(getRelativeGain()).toBeCloseTo(gain);
    },
  );

  it('leaves the same time on the timer', async () => {
    const { playback, audioOutput, audioSession } = await interruptPlayback();
    audioSession.endInterruption();
    await audioOutput.advanceTime(0);

    expect(playback.getRemainingSec()).toBeCloseTo(1797);
  });

  it('does not resume playback that the user paused before it', async () => {
    const { playback, audioOutput, audioSession, getRelativeGain } =
      await startPlayback();
    playback.pause();
    audioSession.beginInterruption();
    audioSession.endInterruption();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBe(0);
  });

  it('does not resume playback that the user paused during it', async () => {
    const { playback, audioOutput, audioSession, getRelativeGain } =
      await interruptPlayback();
    playback.pause();
    audioSession.endInterruption();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBe(0);
  });

  it('does not resume when the system forbids it', async () => {
    const { audioOutput, audioSession, getState } = await interruptPlayback();
    audioSession.endInterruption({ shouldResume: false });
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getState()).toMatchObject({
      status: 'paused',
      reason: 'otherAudio',
    });
  });

  it('does not resume into a second call that begins at once', async () => {
    const { audioOutput, audioSession, getRelativeGain } =
      await interruptPlayback();
    audioSession.endInterruption();
    audioSession.beginInterruption();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBe(0);
  });
});

describe('losing headphones', () => {
  it('pauses at once, with no fade on the speaker', async () => {
    const { audioRoute, getState, getRelativeGain } = await startPlayback();
    audioRoute.disconnectHeadphones();

    expect(getState()).toMatchObject({
      status: 'paused',
      reason: 'headphonesDisconnected',
    });
    expect(getRelativeGain()).toBe(0);
  });

  it('does not resume when they reconnect', async () => {
    const { audioOutput, audioRoute, getRelativeGain } = await startPlayback();
    audioRoute.disconnectHeadphones();
    audioRoute.connectHeadphones();
    await audioOutput.advanceTime(600);

    expect(getRelativeGain()).toBe(0);
  });

  it('prevents the resume after a call', async () => {
    const { audioOutput, audioRoute, audioSession, getState } =
      await interruptPlayback();
    audioRoute.disconnectHeadphones();
    audioSession.endInterruption();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getState()).toMatchObject({
      status: 'paused',
      reason: 'headphonesDisconnected',
    });
  });

  it('prevents the resume after a call even when the system reported no route change', async () => {
    const { audioOutput, audioRoute, audioSession, getState } =
      await interruptPlayback();
    audioRoute.outputDevice = 'speaker';
    audioSession.endInterruption();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getState()).toMatchObject({
      status: 'paused',
      reason: 'headphonesDisconnected',
    });
  });
});

describe('ducking', () => {
  it('lowers the level', async () => {
    const { audioOutput, audioSession, getRelativeGain } =
      await startPlayback();
    audioSession.emitEvent({ type: 'duckingBegan' });
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBeCloseTo(0.3);
  });

  it('restores the level when it ends', async () => {
    const { audioOutput, audioSession, getRelativeGain } =
      await startPlayback();
    audioSession.emitEvent({ type: 'duckingBegan' });
    await audioOutput.advanceTime(SETTLE_SEC);
    audioSession.endInterruption({ shouldResume: false });
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBeCloseTo(1);
  });
});
