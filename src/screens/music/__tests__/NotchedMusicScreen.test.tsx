import { act, screen } from '@testing-library/react-native';
import {
  advancePlayback,
  advanceTimers,
  dragSlider,
  openMoreItem,
  openTab,
  pressButton,
  pressByRole,
  typePitch,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';

async function chooseFile(
  file: { text: string; sizeBytes?: number } = { text: 'audio' },
  durationSec: number | null = 180,
) {
  const app = await renderApp({ scenario: 'premium' });
  app.services.files.nextPickedFile = { name: 'Canción 1.MP3', ...file };
  app.services.audioOutput.musicDurationSec = durationSec;
  await openMoreItem('Notched music');
  await pressButton('Choose music');
  return app;
}

describe('NotchedMusicScreen', () => {
  it('plays a chosen file with a one-octave notch at the matched pitch', async () => {
    const { playback } = await chooseFile();

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: {
        source: {
          music: { title: 'Canción 1', centerHz: 6000, notchWidthOct: 1 },
        },
      },
    });
  });

  it('shows the elapsed time', async () => {
    const { services } = await chooseFile();

    await advancePlayback(services, 65.5);

    expect(
      screen.getByText('1:05', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('seeks on release', async () => {
    const { playback } = await chooseFile();

    await dragSlider('Position', 0.5);

    expect(playback.getMusicPositionSec()).toBe(90);
  });

  it('applies a new notch width to the playing music', async () => {
    const { playback } = await chooseFile();

    await dragSlider('Notch width', 2);

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      music: { notchWidthOct: 2 },
    });
  });

  it('continues past the end of the file with Repeat on', async () => {
    const { playback, services } = await chooseFile();
    await pressByRole('switch', 'Repeat');

    await advancePlayback(services, 200);

    expect(playback.stateStore.getState().status).toBe('playing');
  });

  it('moves the notch when a new match is saved', async () => {
    const { playback } = await chooseFile();
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Tune');
    await typePitch('3000');

    await pressButton('Save match');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      music: { centerHz: 3000 },
    });
  });

  it('keeps the timer when the file restarts', async () => {
    const { playback } = await chooseFile();
    act(() => playback.setTimer(15));

    await pressButton('Play from the start');

    expect(playback.getRemainingSec()).toBe(900);
  });

  it('links to Tune without a match', async () => {
    await renderApp({ scenario: 'newSubscriber' });
    await openMoreItem('Notched music');

    await pressButton('Find my pitch');

    expect(screen.getByRole('tab', { name: 'Tune' })).toBeSelected();
  });

  it('remembers the file after a restart', async () => {
    const { services } = await chooseFile();

    await restartApp(services);
    await openMoreItem('Notched music');

    expect(screen.getByText('Canción 1')).toBeOnTheScreen();
  });

  it.each([
    [{ text: '' }, /is empty/],
    [{ text: 'audio', sizeBytes: 2e9 }, /over 1 GB/],
    [{ text: 'not audio' }, /can’t be played. MP3/],
  ])('explains the bad file %j', async (file, expectedMessage) => {
    await chooseFile(file, null);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays stopped after a bad file', async () => {
    const { playback } = await chooseFile({ text: 'not audio' }, null);

    expect(playback.stateStore.getState().status).toBe('stopped');
  });
});

describe('an import that ends after the screen was closed', () => {
  const IMPORT_DURATION_MS = 5000;

  async function leaveDuringImport() {
    const app = await chooseFile();
    app.services.audioOutput.readMusicDurationSec = () =>
      new Promise(resolve =>
        setTimeout(() => resolve(180), IMPORT_DURATION_MS),
      );
    await pressButton('Choose other music');
    await pressButton('Back');
    await pressButton('Back');
    return app;
  }

  it('does not replace Sleep Mode', async () => {
    const { playback } = await leaveDuringImport();
    await pressButton(/^Sleep Mode/);

    await advanceTimers(IMPORT_DURATION_MS);

    expect(playback.stateStore.getState().request?.origin).toBe('sleep');
  });

  it('stops the file that it replaced', async () => {
    const { playback } = await leaveDuringImport();

    await advanceTimers(IMPORT_DURATION_MS);

    expect(playback.stateStore.getState().status).toBe('stopped');
  });
});
