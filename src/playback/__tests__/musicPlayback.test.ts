import { createRequest } from '../../../dev/audio/playbackFixtures';
import {
  createPlaylistFixture,
  createSong,
  startPlaylist,
} from '../../../dev/audio/playlistFixtures';
import { createPlayback } from '../createPlayback';
import {
  playMusic,
  playSong,
  removeSong,
  skipToNextSong,
  skipToPreviousSong,
} from '../musicPlayback';
import { getActiveMusic } from '../musicSelectors';
import { changeTimer } from '../soundActions';

jest.useFakeTimers();

type Fixture = ReturnType<typeof createPlaylistFixture>;

describe('next', () => {
  it('plays the next song', async () => {
    const { lockScreenControls, getTitle } = await startPlaylist();
    lockScreenControls.emitCommand('nextTrack');

    expect(getTitle()).toBe('B');
  });

  it('leaves paused music paused', async () => {
    const fixture = await startPlaylist();
    fixture.playback.pause();
    skipToNextSong(fixture);

    expect(fixture.getState().status).toBe('paused');
  });

  it('selects what Play will start while the music is stopped', () => {
    const fixture = createPlaylistFixture();
    skipToNextSong(fixture);
    playMusic(fixture);

    expect(fixture.getTitle()).toBe('B');
  });

  it('does not replace another sound', () => {
    const fixture = createPlaylistFixture();
    fixture.playback.play(createRequest());
    skipToNextSong(fixture);

    expect(fixture.getState().request?.source.kind).toBe('noise');
  });
});

describe('previous', () => {
  it('plays the previous song within the first seconds', async () => {
    const { lockScreenControls, getTitle } = await startPlaylist();
    lockScreenControls.emitCommand('previousTrack');

    expect(getTitle()).toBe('C');
  });

  it('restarts the song later on', async () => {
    const fixture = await startPlaylist();
    await fixture.audioOutput.advanceTime(10);
    skipToPreviousSong(fixture);

    expect([
      fixture.getTitle(),
      fixture.playback.getMusicPositionSec(),
    ]).toEqual(['A', 0]);
  });
});

describe('the timer', () => {
  it('keeps running when another song is chosen', async () => {
    const fixture = await startPlaylist({ musicTimerMin: 15 });
    playSong(fixture, createSong('C'));

    expect(fixture.playback.getRemainingSec()).toBeCloseTo(899);
  });

  it('does not apply to another sound', () => {
    const fixture = createPlaylistFixture();
    fixture.playback.play(createRequest());
    changeTimer(fixture, 'music', 15);

    expect(fixture.playback.getRemainingSec()).toBeNull();
  });
});

it.each<[string, (fixture: Fixture) => void, number]>([
  ['a pause', ({ playback }) => playback.pause(), 70],
  ['a stop', ({ playback }) => playback.stop(), 70],
  ['another sound', ({ playback }) => playback.play(createRequest()), 70],
  [
    'leaving the app',
    ({ appLifecycle }) => appLifecycle.setIsInForeground(false),
    70,
  ],
  ['a kill', () => {}, 60],
])(
  'the next process continues the song after %s',
  async (_name, endListening, expectedSec) => {
    const fixture = await startPlaylist();
    skipToNextSong(fixture);
    await fixture.audioOutput.advanceTime(70);
    endListening(fixture);

    const playback = createPlayback(fixture);
    playMusic({ ...fixture, playback });

    expect(getActiveMusic(playback.stateStore.getState())?.title).toBe('B');
    expect(playback.getMusicPositionSec()).toBeCloseTo(expectedSec);
  },
);

describe('removing the playing song', () => {
  it('continues with the next one', async () => {
    const fixture = await startPlaylist();
    await removeSong(fixture, createSong('A'));

    expect(fixture.getTitle()).toBe('B');
  });

  it('stops playback if it was the only one', async () => {
    const fixture = await startPlaylist({}, ['A']);
    await removeSong(fixture, createSong('A'));

    expect(fixture.getState().status).toBe('stopped');
  });
});

it.each([
  [null, null, null, 4000, undefined],
  [6000, null, null, 6000, undefined],
  [6000, 8000, 2000, 2000, 8000],
  [6000, 2000, null, 2000, 6000],
  [null, null, 9000, 9000, undefined],
])(
  'the pitches %j (shared), %j (left) and %j (right) move the notches to %j and %j',
  async (
    matchedFreqHz,
    leftMatchedFreqHz,
    rightMatchedFreqHz,
    centerHz,
    secondCenterHz,
  ) => {
    const { store, getState } = await startPlaylist();
    store.commitChanges({
      profile: {
        ...store.getState().profile,
        matchedFreqHz,
        leftMatchedFreqHz,
        rightMatchedFreqHz,
      },
    });

    expect(getActiveMusic(getState())).toMatchObject({
      centerHz,
      secondCenterHz,
    });
  },
);
