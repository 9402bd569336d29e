import { screen } from '@testing-library/react-native';
import { createExclusions } from '../../../../dev/testing/createExclusions';
import {
  advanceTimers,
  dragSlider,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { NOISE_TYPES } from '../../../domain/schemas/sound';
import { updateSettings } from '../../../state/settingsActions';
import { colors, sleepColors } from '../../../theme/colors';

async function openHelp(...options: Parameters<typeof renderApp>) {
  const { playback } = await renderApp(...options);
  await pressButton('Help');
  return { getPlaybackState: playback.stateStore.getState };
}

describe('Help before the intake', () => {
  it('shows the not-a-medical-device line', async () => {
    await openHelp({ scenario: 'firstLaunch' });

    expect(screen.getByText(/not a medical device.*cure\.$/)).toBeOnTheScreen();
  });

  it('closes to Welcome', async () => {
    await openHelp({ scenario: 'firstLaunch' });

    await pressButton('Close');

    expect(
      screen.getByRole('button', { name: 'Get started' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Help', []],
    ['Welcome', ['Close']],
    ['the intake', ['Close', 'Get started']],
  ])(
    'has a sound that can be stopped from %s',
    async (_screenName, buttonNames) => {
      const { getPlaybackState } = await openHelp({ scenario: 'firstLaunch' });
      await pressButton('Soft sound');
      for (const name of buttonNames) {
        await pressButton(name);
      }

      await pressButton('Stop the sound');

      expect(getPlaybackState().status).toBe('stopped');
    },
  );
});

describe('the reassurance cards', () => {
  it.each([
    ['Next card', 'It is seldom a danger'],
    ['Previous card', 'One small thing is enough'],
  ])(
    'on "%s" turn from the first to "%s"',
    async (buttonName, expectedTitle) => {
      await openHelp();

      await pressButton(buttonName);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByText('It often gets easier')).not.toBeOnTheScreen();
    },
  );
});

describe('the soft sound', () => {
  it('is pink noise at 20% with no timer', async () => {
    const { getPlaybackState } = await openHelp();

    await pressButton('Pink noise · 20%');

    expect(getPlaybackState().request).toMatchObject({
      origin: 'help',
      timerMin: null,
      source: { masterVolume: 0.2, sound: { noiseType: 'pink' } },
    });
  });

  it('follows its volume slider', async () => {
    const { getPlaybackState } = await openHelp();
    await pressButton('Soft sound');

    await dragSlider('Volume', 0.1);

    expect(getPlaybackState().request?.source).toMatchObject({
      masterVolume: 0.1,
    });
  });

  it('shows a volume below 1% without rounding it', async () => {
    const app = await renderApp();
    await runAndRender(() => updateSettings(app, { helpVolume: 0.004 }));

    await pressButton('Help');

    expect(screen.getByText('Pink noise · 0.4%')).toBeOnTheScreen();
  });

  it('says that it would replace another sound', async () => {
    await renderApp();
    await pressButton('Sleep Mode');
    await pressButton('Close and keep playing');

    await pressButton('Help');

    expect(screen.getByText('Replaces the current sound')).toBeOnTheScreen();
  });

  it('avoids an excluded noise', async () => {
    const { getPlaybackState } = await openHelp({
      data: { relief: createExclusions('pink') },
    });

    await pressButton('Soft sound');

    expect(getPlaybackState().request?.source).toMatchObject({
      sound: { noiseType: 'brown' },
    });
  });

  it('is not offered when every noise is excluded', async () => {
    await openHelp({ data: { relief: createExclusions(...NOISE_TYPES) } });

    expect(screen.queryByText('Soft sound')).not.toBeOnTheScreen();
  });
});

it('returns to Help after one minute of breathing', async () => {
  await openHelp();
  await pressButton('Breathe slowly');
  await advanceTimers(59_000);
  expect(screen.queryByText('A hard moment')).not.toBeOnTheScreen();

  await advanceTimers(1000);

  expect(screen.getByText('A hard moment')).toBeOnTheScreen();
});

it('uses the default palette when opened from Home', async () => {
  await openHelp();

  expect(screen.getByText('A hard moment')).toHaveStyle({
    color: colors.textPrimary,
  });
});

describe('Help from Sleep Mode', () => {
  async function openHelpFromSleepMode() {
    const app = await renderApp();
    await pressButton('Sleep Mode');
    await pressButton('Help');
    return app;
  }

  it('leaves the sleep sound playing', async () => {
    const { playback } = await openHelpFromSleepMode();

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: { origin: 'sleep' },
    });
  });

  it('changes the volume of the sleep sound', async () => {
    const { store } = await openHelpFromSleepMode();

    await dragSlider('Volume', 0.1);

    expect(store.getState().settings.sleepVolume).toBe(0.1);
  });

  it('starts its soft sound as Sleep Mode, with the timer', async () => {
    const { playback } = await openHelpFromSleepMode();
    await pressButton('Stop the sound');

    await pressButton('Soft sound');

    expect(playback.stateStore.getState().request).toMatchObject({
      origin: 'sleep',
      timerMin: 30,
    });
  });

  it('keeps the amber palette two screens further on', async () => {
    await openHelpFromSleepMode();

    await pressButton('Learn about tinnitus');
    await pressButton('Getting to sleep');

    expect(screen.getByText('Why nights are harder')).toHaveStyle({
      color: sleepColors.textPrimary,
    });
  });
});
