import {
  createPlaylistFixture,
  createSong,
  SONG_SEC,
  startPlaylist,
} from '../../../dev/audio/playlistFixtures';
import { renderRecording } from '../../../dev/audio/renderRecording';
import { measureLevelDb } from '../../../dev/testing/audio/levels';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import { expectLoggedErrors } from '../../../dev/testing/loggedErrors';
import { createRange } from '../../utils/math';
import {
  playMusic,
  playSong,
  setMusicShuffled,
  skipToNextSong,
} from '../musicPlayback';

// No JavaScript timer runs, as on a locked Android phone.
jest.useFakeTimers();

const TEN_TITLES = createRange(10).map(String);

type Fixture = ReturnType<typeof createPlaylistFixture>;

/** Returns the title that is playing at each of the next `count` intervals of one song. */
async function listPlayedTitles(
  { audioOutput, getTitle }: Fixture,
  count: number,
) {
  const titles = [];
  while (titles.length < count) {
    titles.push(getTitle());
    await audioOutput.advanceTime(SONG_SEC);
  }
  return titles;
}

describe('at the end of a song', () => {
  it.each([
    ['off', ['A', 'B', 'C', undefined]],
    ['all', ['A', 'B', 'C', 'A']],
    ['one', ['A', 'A', 'A', 'A']],
  ] as const)('repeat %s plays %j', async (musicRepeatMode, expectedTitles) => {
    const fixture = await startPlaylist({ musicRepeatMode });

    expect(await listPlayedTitles(fixture, 4)).toEqual(expectedTitles);
  });

  it('the next one starts at the full level', async () => {
    const { audioOutput } = await startPlaylist();
    const steadyGain = audioOutput.getOutputGain();
    await audioOutput.advanceTime(SONG_SEC - 0.99);

    expect(audioOutput.getOutputGain()).toBeCloseTo(steadyGain, 5);
  });

  it('the next one is filtered', async () => {
    const fixture = createPlaylistFixture();
    const { store, audioOutput, playback } = fixture;
    // The fake files are a 440 Hz sine.
    store.commitChanges({
      profile: {
        ...store.getState().profile,
        leftMatchedFreqHz: 440,
        rightMatchedFreqHz: 440,
      },
    });
    playMusic(fixture);
    playback.seekMusic(SONG_SEC - 1);
    await audioOutput.advanceTime(4);
    const { left } = await renderRecording(audioOutput);

    expect(fixture.getTitle()).toBe('B');
    expect(measureLevelDb(sliceSignal(left, 3, 4))).toBeLessThan(-100);
  });

  it('lastPlayingAt is renewed', async () => {
    const { playback, audioOutput, store } = await startPlaylist();
    playback.seekMusic(SONG_SEC - 29);
    await audioOutput.advanceTime(40);

    expect(store.getState().lastPlayingAt).toMatch('T20:00:30');
  });

  it('audio focus is not requested again', async () => {
    const { audioOutput, audioSession } = await startPlaylist();
    const activateSession = jest.spyOn(audioSession, 'activate');
    await audioOutput.advanceTime(SONG_SEC);

    expect(activateSession).not.toHaveBeenCalled();
  });
});

describe('a playlist', () => {
  it('is one listening session', async () => {
    const { audioOutput, store } = await startPlaylist();
    await audioOutput.advanceTime(3 * SONG_SEC);

    expect(store.getState().sessions).toMatchObject([
      { mode: 'music', durationSec: 3 * SONG_SEC },
    ]);
  });

  it('starts from the top after it has ended', async () => {
    const fixture = await startPlaylist();
    await fixture.audioOutput.advanceTime(3 * SONG_SEC);
    playMusic(fixture);

    expect(fixture.getTitle()).toBe('A');
  });

  it('stops when its timer runs out', async () => {
    const { audioOutput, store } = await startPlaylist({
      musicRepeatMode: 'all',
      musicTimerMin: 15,
    });
    await audioOutput.advanceTime(1000);

    expect(store.getState().sessions).toMatchObject([{ durationSec: 900 }]);
  });

  it('has no more nodes after 100 songs than during the first', async () => {
    const { audioOutput } = await startPlaylist({ musicRepeatMode: 'all' });
    const nodeCount = audioOutput.countConnectedNodes();
    await audioOutput.advanceTime(100 * SONG_SEC);

    expect(audioOutput.countConnectedNodes()).toBe(nodeCount);
  });
});

describe('shuffle', () => {
  async function listShuffledTitles() {
    const fixture = await startPlaylist({}, TEN_TITLES);
    setMusicShuffled(fixture, true);
    return listPlayedTitles(fixture, TEN_TITLES.length);
  }

  it('changes the order', async () => {
    expect(await listShuffledTitles()).not.toEqual(TEN_TITLES);
  });

  it('plays every song once', async () => {
    expect((await listShuffledTitles()).sort()).toEqual(TEN_TITLES);
  });
});

describe.each([
  ['unplayable', null],
  ['truncated', 0.5],
])('a song that is %s', (failure, fileDurationSec) => {
  async function reachBadSong() {
    const fixture = await startPlaylist({ musicRepeatMode: 'all' });
    fixture.setFileDuration('B', fileDurationSec);
    await fixture.audioOutput.advanceTime(SONG_SEC);
    return fixture;
  }

  it('is marked', async () => {
    const { store } = await reachBadSong();

    expect(store.getState().songs.map(song => song.failure)).toEqual([
      undefined,
      failure,
      undefined,
    ]);
  });

  it('is skipped', async () => {
    expect(await listPlayedTitles(await reachBadSong(), 3)).toEqual([
      'C',
      'A',
      'C',
    ]);
  });

  it('loses its mark when it plays again', async () => {
    const fixture = await reachBadSong();
    fixture.setFileDuration('B', SONG_SEC);
    playSong(fixture, createSong('B'));
    await fixture.audioOutput.advanceTime(1);

    expect(fixture.store.getState().songs[1]?.failure).toBeUndefined();
  });
});

describe('when no song is left to play', () => {
  function createBrokenPlaylist() {
    const fixture = createPlaylistFixture({ musicRepeatMode: 'all' });
    ['A', 'B', 'C'].forEach(title => fixture.setFileDuration(title, null));
    return fixture;
  }

  it('playback fails', async () => {
    const fixture = createBrokenPlaylist();
    playMusic(fixture);
    await fixture.audioOutput.advanceTime(1);

    expect(fixture.getState()).toMatchObject({
      status: 'failed',
      reason: 'unplayableFile',
    });
  });

  it('playback fails although a full disk refuses the marks', async () => {
    expectLoggedErrors('storage.write');
    const fixture = createBrokenPlaylist();
    fixture.keyValueStores[0].isFull = true;
    playMusic(fixture);
    await fixture.audioOutput.advanceTime(1);

    expect(fixture.getState().status).toBe('failed');
  });

  it('the failure does not carry over to a good song', async () => {
    const fixture = await startPlaylist();
    fixture.setFileDuration('C', null);
    await fixture.audioOutput.advanceTime(2 * SONG_SEC);
    skipToNextSong(fixture);

    expect(fixture.getState()).toMatchObject({
      status: 'paused',
      request: { source: { music: { title: 'A' } } },
    });
  });
});
