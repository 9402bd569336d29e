import {
  createNoiseSource,
  createRequest,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';

jest.useFakeTimers();

async function playWithTimer(timerMin: number, elapsedSec: number) {
  const fixture = await startPlayback({ origin: 'sleep', timerMin });
  await fixture.audioOutput.advanceTime(elapsedSec - SETTLE_SEC);
  return fixture;
}

describe('a 90-minute timer', () => {
  it.each([
    [5340, 1],
    [5370, 0.5],
    [5394, 0.1],
  ])(
    'fades over its last minute: after %i s, the gain is %f',
    async (elapsedSec, gain) => {
      const { getRelativeGain } = await playWithTimer(90, elapsedSec);

      expect(getRelativeGain()).toBeCloseTo(gain);
    },
  );

  it.each([
    [5399.9, 'playing'],
    [5400, 'stopped'],
  ])(
    'stops on time: after %f s, playback is %s',
    async (elapsedSec, status) => {
      const { getState } = await playWithTimer(90, elapsedSec);

      expect(getState().status).toBe(status);
    },
  );

  it('records one listening session', async () => {
    const { store } = await playWithTimer(90, 6000);

    expect(store.getState().sessions).toMatchObject([
      { mode: 'sleep', durationSec: 5400 },
    ]);
  });

  it('uses no JavaScript timer', async () => {
    await playWithTimer(90, 600);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('during the fade', () => {
  it.each([
    [0.05, 0.5],
    [1.025, 0.75],
    [2, 1],
    [600, 1],
  ])(
    'an extension ramps the level back up: %f s later, the gain is %f',
    async (elapsedSec, gain) => {
      const { playback, audioOutput, getRelativeGain } = await playWithTimer(
        15,
        870,
      );
      playback.setTimer(15);
      await audioOutput.advanceTime(elapsedSec);

      expect(getRelativeGain()).toBeCloseTo(gain);
    },
  );

  it('removing the timer plays all night', async () => {
    const { playback, audioOutput, getRelativeGain } = await playWithTimer(
      15,
      870,
    );
    playback.setTimer(null);
    await audioOutput.advanceTime(8 * 3600);

    expect(getRelativeGain()).toBeCloseTo(1);
  });

  it('a resume continues at the faded level', async () => {
    const { playback, audioOutput, getRelativeGain } = await playWithTimer(
      15,
      870,
    );
    playback.pause();
    await audioOutput.advanceTime(600);
    playback.resume();
    await audioOutput.advanceTime(3);

    expect(getRelativeGain()).toBeCloseTo(0.45);
  });
});

describe('the time left', () => {
  it('is kept by updateSource', async () => {
    const { playback } = await playWithTimer(15, 100);
    playback.updateSource(createNoiseSource({ noiseType: 'brown' }));

    expect(playback.getRemainingSec()).toBeCloseTo(800);
  });

  it('does not carry over to the next sound', async () => {
    const { playback, audioOutput, getRelativeGain } = await playWithTimer(
      15,
      100,
    );
    playback.play(createRequest({ timerMin: null }));
    await audioOutput.advanceTime(1000);

    expect(getRelativeGain()).toBeCloseTo(1);
  });

  it('can be set during a pause', async () => {
    const { playback, audioOutput } = await playWithTimer(15, 100);
    playback.pause();
    playback.setTimer(30);
    await audioOutput.advanceTime(600);

    expect(playback.getRemainingSec()).toBeCloseTo(1800);
  });
});
