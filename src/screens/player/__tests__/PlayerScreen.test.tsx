import { screen } from '@testing-library/react-native';
import { createSong } from '../../../../dev/audio/playlistFixtures';
import { findRerenderedTexts } from '../../../../dev/testing/findRerenderedTexts';
import {
  advancePlayback,
  dragSlider,
  moveSlider,
  pressButton,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  MUSIC_SOURCE,
  NOISE_SOURCE,
  renderMiniPlayer,
} from '../../../../dev/testing/renderMiniPlayer';
import { TouchDelay } from '../../../components/layout/TouchDelay';
import { PlayerFrame } from '../../../components/playback/player/PlayerFrame';
import { playMusic } from '../../../playback/musicPlayback';
import type { PlaybackRequest } from '../../../playback/PlaybackState';

async function renderPlayer(request?: Partial<PlaybackRequest>) {
  const app = await renderMiniPlayer(request);
  await pressButton(/15 min left/);
  return app;
}

async function renderPlaylistPlayer() {
  const songs = ['Dawn', 'Harbour'].map(createSong);
  const app = await renderApp({ scenario: 'newSubscriber', data: { songs } });
  await runAndRender(() => playMusic(app));
  await pressButton('Dawn');
  return app;
}

describe('the player', () => {
  it('saves the volume of one layer of a sound from Sounds', async () => {
    const { store } = await renderPlayer();

    await dragSlider('Noise', 0.55);

    expect(store.getState().settings.editorSelection.sound.volume).toBe(0.55);
  });

  it.each([
    ['quickRelief', 'reliefVolume'],
    ['program', 'programVolume'],
  ] as const)(
    'saves the volume of a sound from %s as %s',
    async (origin, volumeKey) => {
      const { store } = await renderPlayer({
        origin,
        source: { ...NOISE_SOURCE, masterVolume: 0.3 },
      });

      await dragSlider('Volume', 0.55);

      expect(store.getState().settings[volumeKey]).toBe(0.55);
    },
  );

  it('changes and saves the volume of music', async () => {
    const { playback, store } = await renderPlayer({
      origin: 'music',
      source: MUSIC_SOURCE,
    });

    await dragSlider('Volume', 0.2);

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      music: { volume: 0.2 },
    });
    expect(store.getState().settings.musicVolume).toBe(0.2);
  });

  it('skips to the next song', async () => {
    await renderPlaylistPlayer();

    await pressButton(/^Next/);

    expect(screen.getByRole('heading', { name: 'Harbour' })).toBeOnTheScreen();
  });

  it('plays a finished playlist again from its first song', async () => {
    const { services } = await renderPlaylistPlayer();
    await advancePlayback(services, 400);

    await pressButton(/Play again/);

    expect(screen.getByRole('heading', { name: 'Dawn' })).toBeOnTheScreen();
  });

  it('links music to its screen', async () => {
    await renderPlayer({ origin: 'music', source: MUSIC_SOURCE });

    await pressButton(/Open notched music/);

    expect(
      screen.getByRole('heading', { name: 'Notched music' }),
    ).toBeOnTheScreen();
  });

  it('re-renders only the dragged slider’s labels', async () => {
    await renderPlayer();

    expect(await findRerenderedTexts(() => moveSlider('Rain', 0.7))).toEqual([
      'Rain',
      '70%',
    ]);
  });

  it('turns the timer off', async () => {
    await renderPlayer();

    await pressButton('Timer');
    await selectRadio('Off');
    await pressButton('Done');

    expect(screen.getByText('Plays until you stop it')).toBeOnTheScreen();
  });

  it('keeps the countdown when the selected timer is pressed', async () => {
    const { services } = await renderPlayer();
    await advancePlayback(services, 60.5);
    await pressButton('Timer');

    await selectRadio('15 min');

    expect(screen.getByText('14:00')).toBeOnTheScreen();
  });

  it('shows the pause reason during an interruption', async () => {
    const { services } = await renderPlayer();

    await runAndRender(() => services.audioSession.beginInterruption());

    expect(
      screen.getByText('Paused for a call or other audio'),
    ).toBeOnTheScreen();
  });

  it('returns to the tabs on Stop', async () => {
    const { playback } = await renderPlayer();

    await pressButton('Stop');

    expect(playback.stateStore.getState().status).toBe('stopped');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('removes the "Now playing" title after the timer ended', async () => {
    const { services } = await renderPlayer();
    expect(screen.getByText('Now playing')).toBeOnTheScreen();

    await advancePlayback(services, 901);

    expect(screen.queryByText('Now playing')).toBeNull();
  });

  it('covers the sliders that appear under "Play again"', async () => {
    const { services } = await renderPlayer();
    await advancePlayback(services, 901);

    await pressButton(/Play again/);

    const frame = screen.UNSAFE_getByType(PlayerFrame);
    expect(frame.findByType(TouchDelay).children).toHaveLength(1);
  });

  it('plays the same sound again after its timer ended', async () => {
    const { services } = await renderPlayer();
    await advancePlayback(services, 901);

    await pressButton(/Play again/);

    expect(
      screen.getByRole('heading', { name: 'Brown noise' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Fades out in 15 min')).toBeOnTheScreen();
  });
});
