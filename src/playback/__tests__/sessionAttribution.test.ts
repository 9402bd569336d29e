import {
  createNoiseSource,
  createRequest,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import { setTimeZone } from '../../../dev/testing/setTimeZone';
import { getMostUsedSound } from '../../domain/insights/listening';
import { DEFAULT_SOUND } from '../../domain/schemas/sound';

jest.useFakeTimers();

const PRESET = {
  ...DEFAULT_SOUND,
  id: 'preset-1',
  name: 'Evening',
  folderId: null,
  timerMin: null,
  createdAt: '2027-01-01T12:00:00.000Z',
};

/** Plays from 20:00 to 20:01, pauses until `resumeTime`, and plays for 30 s more. */
async function playAroundPause(resumeTime: string) {
  const { playback, audioOutput, clock, store } = await startPlayback();
  await audioOutput.advanceTime(57);
  playback.pause();
  clock.setNow(resumeTime);
  playback.resume();
  await audioOutput.advanceTime(30);
  playback.stop();
  return store.getState().sessions;
}

describe('the sounds of a session', () => {
  it('each have their own time', async () => {
    const { playback, audioOutput, store } = await startPlayback();
    await audioOutput.advanceTime(32);
    playback.updateSource(createNoiseSource({ noiseType: 'brown' }));
    await audioOutput.advanceTime(30);
    playback.stop();

    expect(store.getState().sessions[0]?.sounds).toMatchObject([
      { noiseType: 'pink', durationSec: 35 },
      { noiseType: 'brown', durationSec: 30 },
    ]);
  });

  it('add up across sessions to the most-used one', async () => {
    const { playback, audioOutput, store } = await startPlayback();
    for (const noiseType of ['white', 'pink'] as const) {
      playback.play(
        createRequest({ source: createNoiseSource({ noiseType }) }),
      );
      await audioOutput.advanceTime(35);
      playback.updateSource(createNoiseSource({ noiseType: 'brown' }));
      await audioOutput.advanceTime(30);
    }
    playback.stop();

    expect(getMostUsedSound(store.getState().sessions)).toBe('brown');
  });

  it('omit a noise at 0%', async () => {
    const { store } = await startPlayback({
      source: createNoiseSource({ volume: 0, ambience: 'rain' }),
    });

    expect(store.getState().activeSession).toMatchObject({
      noiseType: null,
      ambience: 'rain',
    });
  });

  it('name the preset that plays', async () => {
    const { store } = await startPlayback(
      { source: createNoiseSource(DEFAULT_SOUND, PRESET.id) },
      { presets: [PRESET] },
    );

    expect(store.getState().activeSession?.presetId).toBe(PRESET.id);
  });

  it('do not name a preset that was edited into another sound', async () => {
    const { store } = await startPlayback(
      { source: createNoiseSource({ noiseType: 'white' }, PRESET.id) },
      { presets: [PRESET] },
    );

    expect(store.getState().activeSession?.presetId).toBeNull();
  });
});

describe('the times of a session', () => {
  it('continue through a pause of 30 minutes', async () => {
    expect(await playAroundPause('2027-01-08T20:31:00Z')).toMatchObject([
      { durationSec: 90 },
    ]);
  });

  it('end at the start of a longer pause', async () => {
    expect(await playAroundPause('2027-01-08T20:31:01Z')).toMatchObject([
      { endedAt: '2027-01-08T20:01:00.000Z' },
      { startedAt: '2027-01-08T20:31:01.000Z' },
    ]);
  });

  it('put listening that resumes the next day on that day', async () => {
    expect(await playAroundPause('2027-01-09T08:00:00Z')).toMatchObject([
      { date: '2027-01-08', durationSec: 60 },
      { date: '2027-01-09', durationSec: 30 },
    ]);
  });

  it('stay in order when the clock is set back', async () => {
    const { playback, audioOutput, clock, store } = await startPlayback();
    await audioOutput.advanceTime(57);
    clock.setNow('2027-01-08T18:00:00Z');
    playback.stop();

    expect(store.getState().sessions[0]?.endedAt).toBe(
      '2027-01-08T20:01:00.000Z',
    );
  });

  it('include the UTC offset', async () => {
    setTimeZone('Asia/Kolkata');

    const { store } = await startPlayback();

    expect(store.getState().activeSession?.utcOffsetMin).toBe(330);
  });
});
