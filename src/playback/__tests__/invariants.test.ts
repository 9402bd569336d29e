import fc from 'fast-check';
import {
  createMusicSource,
  createNoiseSource,
  createPlaybackFixture,
  createRequest,
  createToneSource,
  type PlaybackFixture,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import { allowLoggedErrors } from '../../../dev/testing/loggedErrors';
import { isPlayingOrStarting, type PlaybackSource } from '../PlaybackState';

jest.useFakeTimers();

function createSources(loudVolume: number): PlaybackSource[] {
  return [
    createNoiseSource({ volume: 0.2 }),
    createNoiseSource({ volume: loudVolume }),
    createNoiseSource({ noiseType: 'notched', volume: loudVolume }),
    createNoiseSource({ noiseType: 'white', volume: loudVolume }),
    createToneSource({ volume: loudVolume }),
    createMusicSource({ volume: loudVolume }),
    createMusicSource({ notchWidthOct: 2, shouldRepeat: true }),
  ];
}

const ACTIONS = {
  play: ({ playback }, source) => playback.play(createRequest({ source })),
  playWithTimer: ({ playback }, source) =>
    playback.play(createRequest({ source, timerMin: 2 })),
  updateSource: ({ playback }, source) => playback.updateSource(source),
  pause: ({ playback }) => playback.pause(),
  resume: ({ playback }) => playback.resume(),
  stop: ({ playback }) => playback.stop(),
  extendTimer: ({ playback }) => playback.setTimer(2),
  removeTimer: ({ playback }) => playback.setTimer(null),
  seekMusic: ({ playback }) => playback.seekMusic(170),
  beginCall: ({ audioSession }) => audioSession.beginInterruption(),
  endCall: ({ audioSession }) => audioSession.endInterruption(),
  connectHeadphones: ({ audioRoute }) => audioRoute.connectHeadphones(),
  disconnectHeadphones: ({ audioRoute }) => audioRoute.disconnectHeadphones(),
  lockScreen: ({ appLifecycle }) => appLifecycle.setIsInForeground(false),
  unlockScreen: ({ appLifecycle }) => appLifecycle.setIsInForeground(true),
  pressLockScreenPlay: ({ lockScreenControls }) =>
    lockScreenControls.emitCommand('play'),
  failStream: ({ audioOutput }) => audioOutput.failStream(),
  toggleAvailability: ({ audioOutput }) => {
    audioOutput.isAvailable = !audioOutput.isAvailable;
  },
} satisfies Record<
  string,
  (fixture: PlaybackFixture, source: PlaybackSource) => void
>;

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(
      ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
    ),
    source: fc.constantFrom(...createSources(1)),
    /** Null runs the next action before any promise has settled. */
    delaySec: fc.constantFrom(null, 0, 0.03, 0.15, 1, 70),
  }),
  { minLength: 1, maxLength: 30, size: 'max' },
);

/** The output of each source when it plays alone, at most at the cap, keyed by its JSON. */
const references = new Map<string, { gain: number; nodeCount: number }>();

beforeAll(async () => {
  for (const source of createSources(0.8)) {
    const { audioOutput } = await startPlayback({ source });
    references.set(JSON.stringify(source), {
      gain: audioOutput.getOutputGain(),
      nodeCount: audioOutput.countConnectedNodes(),
    });
  }
});

function getReference({ getState }: PlaybackFixture) {
  return (
    references.get(JSON.stringify(getState().request?.source)) ?? {
      gain: 0,
      nodeCount: 0,
    }
  );
}

function getOutput({ audioOutput }: PlaybackFixture) {
  return {
    isRunning: audioOutput.isRunning(),
    gain: audioOutput.getOutputGain(),
    nodeCount: audioOutput.countConnectedNodes(),
  };
}

/** Returns the output of the shown sound once every transition has finished. */
function getExpectedOutput(fixture: PlaybackFixture) {
  const { gain, nodeCount } = getReference(fixture);
  const remainingSec = fixture.playback.getRemainingSec();
  const timerGain = Math.min((remainingSec ?? Infinity) / 60, 1);
  return {
    isRunning: true,
    gain: expect.closeTo(gain * timerGain, 5),
    nodeCount: remainingSec === null ? nodeCount : nodeCount + 1,
  };
}

type Steps =
  typeof stepsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs one event sequence, and returns what was observed during it and once it had settled. */
async function runSequence(steps: Steps) {
  const fixture = createPlaybackFixture();
  const { audioOutput, audioSession, lockScreenControls, getState } = fixture;
  let maxRequestedGain = 0;
  let hasOvershot = false;
  for (const { actionName, source, delaySec } of steps) {
    ACTIONS[actionName](fixture, source);
    if (delaySec !== null) {
      await audioOutput.advanceTime(delaySec);
    }
    maxRequestedGain = Math.max(maxRequestedGain, getReference(fixture).gain);
    hasOvershot ||= audioOutput.getOutputGain() > maxRequestedGain * 1.001;
  }
  // The first call emits the clock tick that detects a failed stream.
  await audioOutput.advanceTime(0);
  await audioOutput.advanceTime(SETTLE_SEC);
  return {
    steps,
    hasOvershot,
    state: getState(),
    output: getOutput(fixture),
    expectedOutput: getExpectedOutput(fixture),
    hasResources:
      audioSession.state !== 'inactive' || lockScreenControls.content !== null,
  };
}

describe('over 300 random sequences of commands and system events', () => {
  const runs: Awaited<ReturnType<typeof runSequence>>[] = [];

  beforeAll(async () => {
    allowLoggedErrors('playback.start', 'playback.release');
    for (const steps of fc.sample(stepsArbitrary, { seed: 1, numRuns: 300 })) {
      runs.push(await runSequence(steps));
    }
  });

  it('a playing state outputs exactly the shown sound', () => {
    for (const { steps, output, expectedOutput } of runs.filter(({ state }) =>
      isPlayingOrStarting(state),
    )) {
      expect({ steps, output }).toEqual({ steps, output: expectedOutput });
    }
  });

  it('no node stays connected without a playing sound', () => {
    for (const { steps, output } of runs.filter(
      ({ state }) => !isPlayingOrStarting(state),
    )) {
      expect({ steps, output }).toEqual({
        steps,
        output: { isRunning: false, gain: 0, nodeCount: 0 },
      });
    }
  });

  it('the gain never exceeds that of the loudest requested sound at the cap', () => {
    expect(runs.find(run => run.hasOvershot)?.steps).toBeUndefined();
  });

  it('a stopped player holds neither the audio session nor the lock screen', () => {
    expect(
      runs.find(run => run.state.status === 'stopped' && run.hasResources)
        ?.steps,
    ).toBeUndefined();
  });
});
