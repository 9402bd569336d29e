import { screen } from '@testing-library/react-native';
import { createSong } from '../../../../dev/audio/playlistFixtures';
import {
  advancePlayback,
  advanceTimers,
  dragSlider,
  openMoreItem,
  pressButton,
  pressByRole,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { getActiveMusic } from '../../../playback/musicSelectors';

async function openPlaylist(titles = ['Dawn', 'Harbour', 'Snow']) {
  const app = await renderApp({
    scenario: 'premium',
    data: { songs: titles.map(createSong) },
  });
  await openMoreItem(/Notched music/);
  return {
    ...app,
    getMusic: () => getActiveMusic(app.playback.stateStore.getState()),
    listTitles: () => app.store.getState().songs.map(({ title }) => title),
  };
}

describe('the player', () => {
  it('plays a tapped song with a one-octave notch at the matched pitch', async () => {
    const { getMusic } = await openPlaylist();

    await pressButton(/^Harbour/);

    expect(getMusic()).toMatchObject({
      title: 'Harbour',
      centerHz: 6000,
      notchWidthOct: 1,
    });
  });

  it('names the pitches of both ears', async () => {
    const { store } = await openPlaylist();

    await runAndRender(() =>
      store.commitChanges({
        profile: {
          ...store.getState().profile,
          leftMatchedFreqHz: 2000,
          rightMatchedFreqHz: 8000,
        },
      }),
    );

    expect(
      screen.getByText('Without 2,000 Hz and 8,000 Hz · 1 octave'),
    ).toBeOnTheScreen();
  });

  it('starts where the slider was released', async () => {
    const { playback } = await openPlaylist();

    await dragSlider('Position', 0.5);
    await pressButton('Play');

    expect(playback.getMusicPositionSec()).toBe(90);
  });

  it('shows the song and its position after a restart', async () => {
    const { services } = await openPlaylist();
    await pressButton(/^Harbour/);
    await advancePlayback(services, 65.5);
    await pressButton('Pause');

    await restartApp(services);
    await openMoreItem(/Notched music/);

    expect(screen.getByRole('heading', { name: 'Harbour' })).toBeOnTheScreen();
    expect(
      screen.getByText('1:05', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('applies a new notch width to the playing music', async () => {
    const { getMusic } = await openPlaylist();
    await pressButton('Play');

    await pressButton(/Notch$/);
    await dragSlider('Notch width', 2);

    expect(getMusic()?.notchWidthOct).toBe(2);
  });

  it('applies a timer to the playing music', async () => {
    const { playback } = await openPlaylist();
    await pressButton('Play');

    await pressButton(/Timer/);
    await selectRadio('15 min');

    expect(playback.getRemainingSec()).toBe(900);
  });

  it('cycles through the repeat modes', async () => {
    const { store } = await openPlaylist();

    await pressButton('Repeat: off');
    await pressButton('Repeat: all songs');

    expect(store.getState().settings.musicRepeatMode).toBe('one');
  });

  it('keeps the current song when shuffle is turned on', async () => {
    await openPlaylist();
    await pressButton('Next song');

    await pressByRole('switch', 'Shuffle');

    expect(screen.getByRole('heading', { name: 'Harbour' })).toBeOnTheScreen();
  });

  it('shows a failure only with the song that failed', async () => {
    const { services } = await openPlaylist();
    services.audioOutput.musicDurationsByPath.set('/music/Dawn.mp3', null);

    await pressButton('Play');

    expect(screen.getAllByText('This song couldn’t be played')).toHaveLength(1);
    expect(
      screen.getByRole('button', { name: /^Dawn.*couldn’t be played/ }),
    ).toBeOnTheScreen();
  });

  it('says so when every song has failed', async () => {
    const { services } = await openPlaylist();
    services.audioOutput.musicDurationSec = null;

    await pressButton('Play');

    expect(screen.getByText(/^None of your songs/)).toBeOnTheScreen();
  });

  it('links to Tune without a match', async () => {
    await renderApp({ scenario: 'newSubscriber' });
    await openMoreItem(/Notched music/);

    await pressButton('Find my pitch');

    expect(screen.getByRole('tab', { name: 'Tune' })).toBeSelected();
  });
});

describe('the playlist', () => {
  it('shows the song count and the storage total', async () => {
    await openPlaylist();

    expect(screen.getByText('3 songs · 12 MB')).toBeOnTheScreen();
  });

  it('moves a song', async () => {
    const { listTitles } = await openPlaylist();

    await pressButton('Move or remove Snow');
    await pressButton('To the top');

    expect(listTitles()).toEqual(['Snow', 'Dawn', 'Harbour']);
  });

  it('removes a song after a confirmation', async () => {
    const { listTitles } = await openPlaylist();

    await pressButton('Move or remove Harbour');
    await pressButton('Remove');
    await pressButton('Remove');

    expect(listTitles()).toEqual(['Dawn', 'Snow']);
  });

  it('removes all songs after a confirmation', async () => {
    const { listTitles } = await openPlaylist();

    await pressButton('Remove all songs');
    await pressButton('Remove');

    expect(listTitles()).toEqual([]);
  });
});

it('removes all songs from Settings after a lapse', async () => {
  const { store } = await renderApp({
    scenario: 'lapsed',
    data: { songs: [createSong('Dawn')] },
  });
  await openMoreItem('Settings');

  await pressButton(/^Remove all songs/);
  await pressButton('Remove');

  expect(store.getState().songs).toEqual([]);
});

describe('adding music', () => {
  const FILE_DELAY_MS = 5000;

  async function startSlowImport() {
    const app = await openPlaylist([]);
    app.services.files.nextPickedFiles = [
      { name: '1.mp3', text: 'audio' },
      { name: '2.mp3', text: 'audio' },
      { name: '3.mp3', text: '' },
    ];
    app.services.audioOutput.readMusicDurationSec = () =>
      new Promise(resolve => setTimeout(() => resolve(180), FILE_DELAY_MS));
    await pressButton('Add music');
    await advanceTimers(FILE_DELAY_MS);
    return app;
  }

  it('shows the progress', async () => {
    await startSlowImport();

    expect(screen.getByText('Adding 2 of 3')).toBeOnTheScreen();
  });

  it('can be canceled', async () => {
    const { listTitles } = await startSlowImport();

    await pressButton('Cancel');
    await advanceTimers(FILE_DELAY_MS);

    expect(listTitles()).toEqual(['1']);
  });

  it('lists the skipped files, also if the screen was closed meanwhile', async () => {
    await startSlowImport();
    await pressButton('Back');
    await advanceTimers(FILE_DELAY_MS);

    await pressButton(/Notched music/);

    expect(screen.getByLabelText('Added 2 songs')).toHaveTextContent(
      /Empty file3\.mp3/,
    );
  });

  it('starts no sound', async () => {
    const { playback } = await startSlowImport();

    await advanceTimers(FILE_DELAY_MS);

    expect(playback.stateStore.getState().status).toBe('stopped');
  });
});
