import { screen } from '@testing-library/react-native';
import { createExclusions } from '../../../../dev/testing/createExclusions';
import {
  dragSlider,
  openMoreItem,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { NOISE_TYPES } from '../../../domain/schemas/sound';

/** Presses the button `name` in the Relief Engine, and returns to Home. */
async function pressInReliefEngine(name: string) {
  await openMoreItem('Relief Engine');
  await pressButton(name);
  await pressButton('Back');
  await pressButton('Back');
}

async function startWithPinkNoise() {
  const app = await renderApp({ scenario: 'newSubscriber' });
  await pressButton('Quick Relief');
  await pressButton('Close');
  return app;
}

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

  it('starts after a purchase from its locked row', async () => {
    const { playback } = await renderApp({ scenario: 'free' });
    await pressButton('Quick Relief');

    await pressButton('Subscribe');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: { origin: 'quickRelief' },
    });
  });

  it('resumes with one tap after another app paused it', async () => {
    const { playback, services } = await startWithPinkNoise();
    await runAndRender(() => {
      services.audioSession.beginInterruption();
      services.audioSession.endInterruption({ shouldResume: false });
    });

    await pressButton('Quick Relief');

    expect(playback.stateStore.getState().status).toBe('playing');
  });

  it('starts a preset at its lowered volume after a restart', async () => {
    const { services } = await renderApp({
      scenario: 'premium',
      data: { relief: [] },
    });
    await pressButton('Quick Relief');
    await dragSlider('Volume', 0.2);
    await pressButton('Stop');
    const { playback } = await restartApp(services);

    await pressButton('Quick Relief');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      presetId: expect.any(String),
      masterVolume: 0.2,
    });
  });

  it('stops when its sound is excluded', async () => {
    const { playback } = await startWithPinkNoise();

    await pressInReliefEngine('Pink noise · This makes it worse');

    expect(playback.stateStore.getState().status).toBe('stopped');
  });

  it('names the sound that is still playing after a vote for another', async () => {
    await startWithPinkNoise();

    await pressInReliefEngine('B helps more');

    expect(screen.getByText('Pink noise · Now playing')).toBeOnTheScreen();
  });

  it('resumes with the top choice that it names after a vote', async () => {
    const { playback } = await startWithPinkNoise();
    await pressButton('Pause');
    await pressInReliefEngine('B helps more');

    await pressButton('Your top choice: Brown noise');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: { source: { sound: { noiseType: 'brown' } } },
    });
  });

  it('opens the Relief Engine when it has no sound left', async () => {
    await renderApp({
      scenario: 'newSubscriber',
      data: { relief: createExclusions(...NOISE_TYPES) },
    });

    await pressButton('Quick Relief');

    expect(
      screen.getByRole('heading', { name: 'Find your relief' }),
    ).toBeOnTheScreen();
  });
});
