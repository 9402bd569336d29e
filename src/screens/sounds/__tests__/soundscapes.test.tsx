import { screen } from '@testing-library/react-native';
import {
  advancePlayback,
  dragSlider,
  pressButton,
  pressByRole,
  queryPaywall,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderSounds } from '../../../../dev/testing/renderSounds';
import { getEffectiveVolume } from '../../../domain/sound/soundVolume';
import { getNoiseSound } from '../../../playback/playbackSelectors';

describe('a soundscape on the Sounds tab', () => {
  it('plays at the current level', async () => {
    const { getPlayingSound } = await renderSounds('newSubscriber');
    await dragSlider('Volume', 0.12);

    await pressButton('Play Cabin rain');

    expect(getEffectiveVolume(getPlayingSound()!)).toBeCloseTo(0.12);
  });

  it('keeps a running countdown', async () => {
    const { playback, services } = await renderSounds('newSubscriber');
    await pressButton('Play Pink noise');
    await pressButton(/Timer/);
    await selectRadio('15 min');
    await pressButton('Done');
    await advancePlayback(services, 60);

    await pressButton('Play Cabin rain');

    expect(playback.getRemainingSec()).toBeCloseTo(840, 0);
  });

  it('selects no noise type when it has no noise', async () => {
    await renderSounds('newSubscriber');

    await pressButton('Play Summer night');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('can be edited and saved as a preset', async () => {
    const { findPreset } = await renderSounds('newSubscriber');
    await pressButton('Play Summer night');
    await pressButton(/Ambience/);
    await pressByRole('checkbox', 'Rain');
    await pressButton('Done');

    await pressButton(/Save preset/);
    await pressButton('Save');

    expect(findPreset('Crickets, wind and rain')).toMatchObject({
      ambience: 'crickets',
      extraLayers: [{ ambience: 'wind' }, { ambience: 'rain' }],
    });
  });

  it('opens the Paywall for a free user', async () => {
    const { getPlayingSound } = await renderSounds('free');

    await pressButton(/Play Cabin rain/);

    expect(queryPaywall()).toBeOnTheScreen();
    expect(getPlayingSound()).toBeNull();
  });

  it('can be paused after a lapse', async () => {
    const { playback, store } = await renderSounds('newSubscriber');
    await pressButton('Play Cabin rain');
    const entitlement = { ...store.getState().entitlement, premium: false };
    await runAndRender(() => store.commitChanges({ entitlement }));

    await pressButton('Pause Cabin rain');

    expect(playback.stateStore.getState().status).toBe('paused');
  });
});

describe('the shelf on Home', () => {
  it('plays a soundscape with one tap', async () => {
    const { playback } = await renderApp({ scenario: 'premium' });

    await pressButton('Play Cabin rain');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: {
        origin: 'sounds',
        source: { presetId: 'soundscape.cabinRain' },
      },
    });
  });

  it('keeps the level of another feature’s sound', async () => {
    const { playback } = await renderApp({ scenario: 'newSubscriber' });
    await pressButton('Quick Relief');
    await dragSlider('Volume', 0.05);
    await pressButton('Close');

    await pressButton('Play Cabin rain');

    const sound = getNoiseSound(playback.stateStore.getState());
    expect(getEffectiveVolume(sound!)).toBeCloseTo(0.05);
  });

  it('plays a locked soundscape after the purchase', async () => {
    const { playback } = await renderApp({ scenario: 'free' });
    await pressButton(/Play Cabin rain/);

    await pressButton('Subscribe');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: { source: { presetId: 'soundscape.cabinRain' } },
    });
  });

  it('lists all eight under See all', async () => {
    await renderApp({ scenario: 'premium' });

    await pressButton('See all');

    expect(screen.getAllByRole('button', { name: /^Play / })).toHaveLength(8);
  });

  it('closes its sheet to show the Paywall', async () => {
    await renderApp({ scenario: 'free' });
    await pressButton('See all');

    await pressButton(/Play River at dusk/);

    expect(queryPaywall()).toBeOnTheScreen();
  });
});
