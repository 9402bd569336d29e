import {
  createMusicSource,
  createNoiseSource,
  createRequest,
  createToneSource,
  type PlaybackFixture,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import {
  openReadyStore,
  setDiskFull,
} from '../../../dev/testing/storageServices';
import { createStateContext } from '../../state/StateContext';
import { createPlayback } from '../createPlayback';

jest.useFakeTimers();

/** Launches playback again on the storage of `fixture`, as after a killed process. */
function relaunchPlayback({ services, i18n }: PlaybackFixture) {
  const store = openReadyStore(services);
  createPlayback(createStateContext(store, services, i18n));
  return store.getState();
}

describe('a listening session', () => {
  it('is stored by the time stop returns', async () => {
    const { playback, audioOutput, store } = await startPlayback();
    await audioOutput.advanceTime(87);
    playback.stop();

    expect(store.getState()).toMatchObject({
      activeSession: null,
      sessions: [
        {
          startedAt: '2027-01-08T20:00:00.000Z',
          endedAt: '2027-01-08T20:01:30.000Z',
          date: '2027-01-08',
          mode: 'sounds',
          noiseType: 'pink',
          durationSec: 90,
        },
      ],
    });
  });

  it.each([
    ['guidedMatch', 'tune', createToneSource(), null],
    ['calibration', 'tune', createToneSource(), null],
    ['program', 'sounds', createNoiseSource(), 'pink'],
    ['reliefEngine', 'sounds', createNoiseSource(), 'pink'],
    ['quickRelief', 'quickRelief', createNoiseSource(), 'pink'],
    ['music', 'music', createMusicSource(), null],
  ] as const)(
    'from %s has the mode %s',
    async (origin, mode, source, noiseType) => {
      const { store } = await startPlayback({ origin, source });

      expect(store.getState().activeSession).toMatchObject({ mode, noiseType });
    },
  );

  it('is dropped when it is shorter than 5 s', async () => {
    const { playback, store } = await startPlayback();
    playback.stop();

    expect(store.getState()).toMatchObject({
      activeSession: null,
      sessions: [],
    });
  });

  it('ends when another sound is played', async () => {
    const { playback, audioOutput, store } = await startPlayback();
    await audioOutput.advanceTime(17);
    playback.play(createRequest({ origin: 'sleep' }));
    await audioOutput.advanceTime(30);
    playback.stop();

    expect(store.getState().sessions).toMatchObject([
      { mode: 'sounds', durationSec: 20 },
      { mode: 'sleep', durationSec: 30 },
    ]);
  });

  it('is attributed to the sound that played longest', async () => {
    const { playback, audioOutput, store } = await startPlayback();
    playback.updateSource(createNoiseSource({ noiseType: 'brown' }));
    await audioOutput.advanceTime(600);
    playback.updateSource(createNoiseSource({ noiseType: 'white' }));
    await audioOutput.advanceTime(7);
    playback.stop();

    expect(store.getState().sessions).toMatchObject([
      { noiseType: 'brown', durationSec: 610 },
    ]);
  });

  it('is stored in start order after the clock was set back', async () => {
    const { playback, audioOutput, clock, store } = await startPlayback();
    await audioOutput.advanceTime(10);
    clock.setNow('2027-01-07T20:00:00.000Z');
    playback.play(createRequest());
    await audioOutput.advanceTime(10);
    playback.stop();

    expect(store.getState().sessions).toMatchObject([
      { date: '2027-01-07' },
      { date: '2027-01-08' },
    ]);
  });

  it.each([
    ['sleep', true],
    ['sounds', false],
  ] as const)(
    'from %s leaves the sleep plan step done: %s',
    async (origin, done) => {
      const { store } = await startPlayback(
        { origin },
        {
          plan: [
            {
              id: 'step-1',
              kind: 'sleep',
              targetId: null,
              order: 1,
              done: false,
              isSkipped: false,
            },
          ],
        },
      );

      expect(store.getState().plan).toMatchObject([{ done }]);
    },
  );
});

describe('after the process dies', () => {
  it('the next launch records 6 hours of sound to within a minute', async () => {
    const fixture = await startPlayback({ origin: 'sleep' });
    await fixture.audioOutput.advanceTime(6 * 3600 + 40);

    expect(relaunchPlayback(fixture)).toMatchObject({
      activeSession: null,
      sessions: [{ durationSec: 21_600, endedAt: '2027-01-09T02:00:00.000Z' }],
    });
  });

  it('the next launch records a paused session in full', async () => {
    const fixture = await startPlayback();
    await fixture.audioOutput.advanceTime(37);
    fixture.playback.pause();

    expect(relaunchPlayback(fixture).sessions).toMatchObject([
      { durationSec: 40 },
    ]);
  });
});

describe('with a full disk', () => {
  it('sound starts and keeps playing', async () => {
    const fixture = await startPlayback();
    setDiskFull(fixture, true);
    fixture.playback.stop();
    fixture.playback.play(createRequest());
    await fixture.audioOutput.advanceTime(600);

    expect(fixture.getRelativeGain()).toBeCloseTo(1);
  });

  it('the session is complete once the disk is no longer full', async () => {
    const fixture = await startPlayback();
    setDiskFull(fixture, true);
    await fixture.audioOutput.advanceTime(597);
    setDiskFull(fixture, false);
    fixture.playback.stop();

    expect(fixture.store.getState().sessions).toMatchObject([
      { durationSec: 600 },
    ]);
  });

  it('a session whose last write failed is kept at its last checkpoint', async () => {
    const fixture = await startPlayback();
    await fixture.audioOutput.advanceTime(130);
    setDiskFull(fixture, true);
    fixture.playback.stop();
    setDiskFull(fixture, false);
    fixture.playback.play(createRequest());

    expect(fixture.store.getState().sessions).toMatchObject([
      { durationSec: 120 },
    ]);
  });

  it('a session whose last write failed survives the end of the next one', async () => {
    const fixture = await startPlayback();
    await fixture.audioOutput.advanceTime(130);
    setDiskFull(fixture, true);
    fixture.playback.play(createRequest());
    setDiskFull(fixture, false);
    await fixture.audioOutput.advanceTime(10);
    fixture.playback.stop();

    expect(fixture.store.getState().sessions).toMatchObject([
      { durationSec: 120 },
      { durationSec: 10 },
    ]);
  });
});
