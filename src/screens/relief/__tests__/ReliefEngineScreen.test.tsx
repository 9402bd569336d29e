import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  openMoreItem,
  pressButton,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openReliefEngine() {
  const app = await renderApp({ scenario: 'newSubscriber' });
  await openMoreItem('Relief Engine');
  return app;
}

describe('ReliefEngineScreen', () => {
  it('plays B at the volume that was set for A', async () => {
    const { playback } = await openReliefEngine();
    await pressButton('Play A · Pink noise');
    await dragSlider('Volume', 0.5);

    await pressButton('Play B · Brown noise');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      sound: { noiseType: 'brown' },
      masterVolume: 0.5,
    });
  });

  it('marks a rank as early after one trial', async () => {
    await openReliefEngine();

    await pressButton('B helps more');

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
      /Brown noise.*Early result · Chosen 1 of 1/,
    );
  });

  it('stops a sound that makes it worse', async () => {
    const { playback } = await openReliefEngine();
    await pressButton('Play A · Pink noise');

    await pressButton('Pink noise · This makes it worse');

    expect(playback.stateStore.getState().status).toBe('stopped');
  });

  it('no longer proposes a sound that makes it worse', async () => {
    await openReliefEngine();

    await pressButton('Pink noise · This makes it worse');

    expect(screen.getByText('A · Brown noise')).toBeOnTheScreen();
  });

  it('removes a sound that makes it worse from Sleep Mode', async () => {
    const { store } = await openReliefEngine();

    await pressButton('Pink noise · This makes it worse');

    expect(store.getState().settings.sleepSelection.sound.noiseType).toBe(
      'brown',
    );
  });

  it('proposes an excluded sound again once it is brought back', async () => {
    await openReliefEngine();
    await pressButton('Pink noise · This makes it worse');

    await pressButton('Bring back');

    expect(screen.getByText('A · Pink noise')).toBeOnTheScreen();
  });
});

describe('Quick Relief', () => {
  it('plays a haptic', async () => {
    const { services } = await renderApp({ scenario: 'newSubscriber' });

    await pressButton('Quick Relief');

    expect(services.haptics.playedEffects).toEqual(['medium']);
  });

  it('keeps playing during relaxed breathing', async () => {
    const { playback } = await renderApp({ scenario: 'newSubscriber' });
    await pressButton('Quick Relief');

    await pressButton('Try relaxed breathing');

    expect(playback.stateStore.getState().status).toBe('playing');
  });

  it('resumes a paused sound at its lowered volume', async () => {
    const { playback } = await renderApp({
      scenario: 'premium',
      data: { relief: [] },
    });
    await pressButton('Quick Relief');
    await dragSlider('Volume', 0.1);
    await pressButton('Pause');
    await pressButton('Close');

    await pressButton('Quick Relief');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: { source: { masterVolume: 0.1 } },
    });
  });

  it('starts no sound for a free user', async () => {
    const { playback } = await renderApp({ scenario: 'free' });

    await pressButton('Quick Relief');

    expect(playback.stateStore.getState().status).toBe('stopped');
  });
});
