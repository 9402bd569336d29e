import { screen } from '@testing-library/react-native';
import type { ScenarioName } from '../../../../dev/scenarios/createScenarioData';
import { findRerenderedTexts } from '../../../../dev/testing/findRerenderedTexts';
import {
  advancePlayback,
  dragSlider,
  pressButton,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';

async function startSleepMode(scenario: ScenarioName = 'free') {
  const app = await renderApp({ scenario });
  await pressButton(/^Sleep Mode/);
  return app;
}

describe('Sleep Mode', () => {
  it('first starts pink noise at 30% for 30 minutes', async () => {
    const { playback } = await startSleepMode();

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: {
        origin: 'sleep',
        timerMin: 30,
        source: { sound: { noiseType: 'pink', volume: 0.3 } },
      },
    });
  });

  it('starts with the last sound, volume and timer after a restart', async () => {
    const { services } = await startSleepMode('premium');
    await pressButton(/Change sound/);
    await selectRadio(/Cabin rain/);
    await pressButton('Done');
    await dragSlider('Volume', 0.2);
    await selectRadio('All night');
    await pressButton(/Stop/);

    const { playback } = await restartApp(services);
    await pressButton(/Cabin rain · All night/);

    expect(playback.stateStore.getState().request).toMatchObject({
      timerMin: null,
      source: {
        presetId: 'soundscape.cabinRain',
        sound: { ambience: 'rain' },
        masterVolume: 0.2,
      },
    });
  });

  it('keeps one listening session across a change of sound and timer', async () => {
    const { services, store } = await startSleepMode();
    await advancePlayback(services, 20);

    await pressButton(/Change sound/);
    await selectRadio(/Brown noise/);
    await pressButton('Done');
    await selectRadio('60 min');
    await advancePlayback(services, 100);
    await pressButton(/Stop/);

    expect(store.getState().sessions).toMatchObject([
      { mode: 'sleep', noiseType: 'brown', durationSec: 120 },
    ]);
  });

  it.each([
    ['Home', /^Sleep Mode/],
    ['the mini player', /28 min left/],
  ])('reopens from %s without restarting', async (_source, buttonName) => {
    const { services } = await startSleepMode();
    await pressButton('Close and keep playing');
    await advancePlayback(services, 150.5);

    await pressButton(buttonName);

    expect(screen.getByText('27:30')).toBeOnTheScreen();
  });

  it('keeps the countdown when the selected timer is pressed', async () => {
    const { services } = await startSleepMode();
    await advancePlayback(services, 150.5);

    await selectRadio('30 min');

    expect(screen.getByText('27:30')).toBeOnTheScreen();
  });

  it('keeps playing while Help is open', async () => {
    const { playback } = await startSleepMode();

    await pressButton('Help');

    expect(screen.queryByRole('timer')).toBeNull();
    expect(playback.stateStore.getState().status).toBe('playing');
  });

  it('re-renders only the ring each second', async () => {
    const { services } = await startSleepMode();

    expect(
      await findRerenderedTexts(() => advancePlayback(services, 1.5)),
    ).toEqual(['29:59', 'Fades out by itself']);
  });

  it('hides the status bar only while it is open', async () => {
    const isStatusBarHidden = () =>
      screen.UNSAFE_queryAllByProps({ statusBarHidden: true }).length > 0;
    await startSleepMode();
    expect(isStatusBarHidden()).toBe(true);

    await pressButton('Close and keep playing');

    expect(isStatusBarHidden()).toBe(false);
  });

  it('stays on its dim screen when the timer ends', async () => {
    const { services } = await startSleepMode();

    await advancePlayback(services, 1801);

    expect(
      screen.getByRole('heading', { name: 'Sleep Mode' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('The sound has ended')).toBeOnTheScreen();
  });

  it('stays paused when reopened after a headphone disconnection', async () => {
    const { services } = await startSleepMode();
    await pressButton('Close and keep playing');
    await runAndRender(() => services.audioRoute.disconnectHeadphones());

    await pressButton(/^Sleep Mode/);

    expect(
      screen.getByText('Paused: headphones disconnected'),
    ).toBeOnTheScreen();
  });
});

describe('Sleep Mode after a failed start', () => {
  async function startWithoutAudio() {
    const app = await renderApp();
    app.services.audioOutput.isAvailable = false;
    await pressButton(/^Sleep Mode/);
    return app;
  }

  it('reports the failure', async () => {
    expectLoggedErrors('playback.start');
    await startWithoutAudio();

    expect(screen.getByText('Sound couldn’t start')).toBeOnTheScreen();
  });

  it('plays on retry', async () => {
    expectLoggedErrors('playback.start');
    const { playback, services } = await startWithoutAudio();
    services.audioOutput.isAvailable = true;

    await pressButton(/Try again/);

    expect(playback.stateStore.getState().status).toBe('playing');
  });
});
