import {
  createNoiseSource,
  createPlaybackFixture,
  createRequest,
  createToneSource,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import { createRange } from '../../utils/math';

jest.useFakeTimers();

describe('play', () => {
  it('shows the request as starting before the device has started', () => {
    const { playback, getState } = createPlaybackFixture();
    const request = createRequest();
    playback.play(request);

    expect(getState()).toEqual({ status: 'starting', request });
  });

  it('fades a louder sound in from silence instead of crossfading to it', async () => {
    const { playback, audioOutput, getRelativeGain } = await startPlayback({
      source: createNoiseSource({ volume: 0.3 }),
    });
    playback.play(
      createRequest({ source: createNoiseSource({ volume: 0.6 }) }),
    );
    await audioOutput.advanceTime(0.3);

    expect(getRelativeGain()).toBeCloseTo(0.5);
  });

  it('plays on the first tap after stop, lock and unlock', async () => {
    const { playback, audioOutput, appLifecycle, getRelativeGain } =
      await startPlayback();
    playback.stop();
    appLifecycle.setIsInForeground(false);
    await audioOutput.advanceTime(600);
    appLifecycle.setIsInForeground(true);
    playback.play(createRequest());
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBeCloseTo(1);
  });

  it('keeps playing when the fade-out of an earlier stop ends', async () => {
    const { playback, audioOutput, getRelativeGain } = await startPlayback();
    playback.stop();
    playback.play(createRequest());
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBeCloseTo(1);
  });
});

describe('stop', () => {
  it('releases the nodes, the context, the audio session and the notification', async () => {
    const { playback, audioOutput, audioSession, lockScreenControls } =
      await startPlayback({ timerMin: 30 });
    playback.stop();
    await audioOutput.advanceTime(1);

    expect(audioOutput.countConnectedNodes()).toBe(0);
    expect(audioOutput.contexts.map(({ state }) => state)).toEqual([
      'suspended',
    ]);
    expect(audioSession.state).toBe('inactive');
    expect(lockScreenControls.content).toBeNull();
  });

  it('cancels a start that is in progress', async () => {
    const { playback, audioOutput, getState } = createPlaybackFixture();
    playback.play(createRequest());
    playback.stop();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getState().status).toBe('stopped');
    expect(audioOutput.isRunning()).toBe(false);
  });
});

describe('updateSource', () => {
  it('does nothing while stopped', async () => {
    const { playback, audioOutput } = createPlaybackFixture();
    playback.updateSource(createNoiseSource());
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(audioOutput.contexts).toEqual([]);
  });

  it.each([
    ['a noise volume', createNoiseSource(), createNoiseSource({ volume: 0.6 })],
    [
      'the pitch of a pure tone',
      createToneSource(),
      createToneSource({ frequencyHz: 900 }),
    ],
  ])('changes %s without a new graph', async (_name, source, nextSource) => {
    const { playback, audioOutput } = await startPlayback({ source });
    const nodeCount = audioOutput.countConnectedNodes();
    playback.updateSource(nextSource);

    expect(audioOutput.countConnectedNodes()).toBe(nodeCount);
  });

  it('stays silent during a pause', async () => {
    const { playback, audioOutput, getRelativeGain } = await startPlayback();
    playback.pause();
    playback.updateSource(createNoiseSource({ volume: 0.15 }));
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBe(0);
  });

  it('applies a change made during a pause at the resume', async () => {
    const { playback, audioOutput, getRelativeGain } = await startPlayback();
    playback.pause();
    playback.updateSource(createNoiseSource({ volume: 0.15 }));
    playback.resume();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBeCloseTo(0.25);
  });

  it('keeps at most two graphs while the notch width is dragged', async () => {
    const { playback, audioOutput } = await startPlayback({
      source: createNoiseSource({ noiseType: 'notched' }),
    });
    const steadyNodeCount = audioOutput.countConnectedNodes();
    const nodeCounts = [];
    for (const index of createRange(100)) {
      playback.updateSource(
        createNoiseSource({
          noiseType: 'notched',
          notchWidthOct: 0.5 + index / 100,
        }),
      );
      await audioOutput.advanceTime(0.016);
      nodeCounts.push(audioOutput.countConnectedNodes());
    }
    expect(Math.max(...nodeCounts)).toBeLessThan(2 * steadyNodeCount);
  });
});

describe('in the background', () => {
  it.each([
    ['tune', createToneSource(), 'stopped'],
    ['guidedMatch', createToneSource(), 'stopped'],
    ['calibration', createToneSource(), 'stopped'],
    ['sleep', createNoiseSource(), 'playing'],
  ] as const)(
    'only therapy sounds continue: %s',
    async (origin, source, status) => {
      const { appLifecycle, getState } = await startPlayback({
        origin,
        source,
      });
      appLifecycle.setIsInForeground(false);

      expect(getState().status).toBe(status);
    },
  );
});
