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

/** Returns the output that the shown state implies once every transition has finished. */
function getExpectedOutput(fixture: PlaybackFixture) {
  if (!isPlayingOrStarting(fixture.getState())) {
    return { isRunning: false, gain: 0, nodeCount: 0 };
  }
  const { gain, nodeCount } = getReference(fixture);
  const remainingSec = fixture.playback.getRemainingSec();
  const timerGain = Math.min((remainingSec ?? Infinity) / 60, 1);
  return {
    isRunning: true,
    gain: expect.closeTo(gain * timerGain, 5),
    nodeCount: remainingSec === null ? nodeCount : nodeCount + 1,
  };
}

/** Checks 300 random event sequences. `createObserver` is called once per sequence. */
function checkSequences(
  createObserver: (fixture: PlaybackFixture) => {
    afterStep?: () => void;
    afterSettling?: () => void;
  },
) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const fixture = createPlaybackFixture();
    const observer = createObserver(fixture);
    for (const { actionName, source, delaySec } of steps) {
      ACTIONS[actionName](fixture, source);
      if (delaySec !== null) {
        await fixture.audioOutput.advanceTime(delaySec);
      }
      observer.afterStep?.();
    }
    // The first call emits the clock tick that detects a failed stream.
    await fixture.audioOutput.advanceTime(0);
    await fixture.audioOutput.advanceTime(SETTLE_SEC);
    observer.afterSettling?.();
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
}

describe('over random sequences of commands and system events', () => {
  it('the output is exactly the shown sound, and no node stays connected without one', () =>
    checkSequences(fixture => ({
      afterSettling() {
        const { audioOutput } = fixture;
        expect({
          isRunning: audioOutput.isRunning(),
          gain: audioOutput.getOutputGain(),
          nodeCount: audioOutput.countConnectedNodes(),
        }).toEqual(getExpectedOutput(fixture));
      },
    })));

  it('the gain never exceeds that of the loudest requested sound at the cap', () =>
    checkSequences(fixture => {
      let maxGain = 0;
      return {
        afterStep() {
          maxGain = Math.max(maxGain, getReference(fixture).gain);
          expect(fixture.audioOutput.getOutputGain()).toBeLessThanOrEqual(
            maxGain * 1.001,
          );
        },
      };
    }));

  it('a stopped player holds neither the audio session nor the lock screen', () =>
    checkSequences(({ getState, audioSession, lockScreenControls }) => ({
      afterSettling() {
        const hasResources =
          audioSession.state !== 'inactive' ||
          lockScreenControls.content !== null;
        expect(getState().status === 'stopped' && hasResources).toBe(false);
      },
    })));
});
