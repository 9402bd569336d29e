import { screen } from '@testing-library/react-native';
import { findRerenderedTexts } from '../../../../dev/testing/findRerenderedTexts';
import {
  advancePlayback,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import {
  MUSIC_SOURCE,
  renderMiniPlayer,
} from '../../../../dev/testing/renderMiniPlayer';
import { setLocale } from '../../../state/settingsActions';

describe('the mini player', () => {
  it('counts the timer down', async () => {
    const { services } = await renderMiniPlayer();

    await advancePlayback(services, 310);

    expect(screen.getByText(/10 min left/)).toBeOnTheScreen();
  });

  it('re-renders nothing within a minute', async () => {
    const { services } = await renderMiniPlayer();

    const rerenderedTexts = await findRerenderedTexts(async () => {
      await advancePlayback(services, 10);
    });

    expect(rerenderedTexts).toEqual([]);
  });

  it('shows the pause reason after a headphone disconnection', async () => {
    const { services } = await renderMiniPlayer();

    await runAndRender(() => services.audioRoute.disconnectHeadphones());

    expect(
      screen.getByText('Paused: headphones disconnected'),
    ).toBeOnTheScreen();
  });

  it('isolates a song title in a right-to-left language', async () => {
    const app = await renderMiniPlayer({
      origin: 'music',
      source: MUSIC_SOURCE,
    });

    await runAndRender(() => setLocale(app, 'ar'));
    await pressButton(app.i18n.t('language.later'));

    expect(screen.getByText('\u2068Canción 1\u2069')).toBeOnTheScreen();
  });

  it('closes when a paused sound is stopped', async () => {
    await renderMiniPlayer();

    await pressButton('Pause');
    await pressButton('Stop');

    expect(screen.queryByText('Brown noise')).toBeNull();
  });
});
