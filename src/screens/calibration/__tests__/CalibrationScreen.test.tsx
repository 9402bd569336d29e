import { screen } from '@testing-library/react-native';
import { UNEVEN_CALIBRATIONS } from '../../../../dev/audio/playbackFixtures';
import {
  openMoreItem,
  pressButton,
  queryPaywall,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openCalibration(
  outputDevice: 'speaker' | 'headphones' = 'headphones',
) {
  const app = await renderApp({ scenario: 'newSubscriber' });
  app.services.audioRoute.outputDevice = outputDevice;
  await openMoreItem('Calibration');
  return app;
}

async function startThresholdTest() {
  const app = await openCalibration();
  await pressButton('Start');
  await pressButton('Left');
  return app;
}

/** Gives the same answers at each of one ear's six frequencies. */
async function answerEar(answers: string[]) {
  for (const answer of Array<string[]>(6).fill(answers).flat()) {
    await pressButton(answer);
  }
}

async function openStoredResult() {
  const app = await renderApp({
    scenario: 'newSubscriber',
    data: { calibrations: UNEVEN_CALIBRATIONS },
  });
  await openMoreItem('Calibration');
  return app;
}

describe('CalibrationScreen', () => {
  it('cannot start without headphones', async () => {
    await openCalibration('speaker');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it.each([
    ['Right', /on the wrong way/],
    ['Both ears', /Turn off Mono Audio/],
    ['I hear nothing', /plays in the other ear/],
  ])(
    'advises on the left/right check answer "%s"',
    async (answer, expectedText) => {
      await openCalibration();
      await pressButton('Start');

      await pressButton(answer);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('starts with a pulsed 500 Hz tone in the left ear', async () => {
    const { playback } = await startThresholdTest();

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: {
        source: { tone: { ear: 'left', frequencyHz: 500, isPulsed: true } },
      },
    });
  });

  it.each(['changeSystemVolume', 'disconnectHeadphones'] as const)(
    'invalidates the run on %s',
    async eventName => {
      const { services } = await startThresholdTest();

      await runAndRender(() => services.audioRoute[eventName]());

      expect(screen.getByText(/no longer count/)).toBeOnTheScreen();
    },
  );

  it('accepts no answer while the tone is interrupted', async () => {
    const { services } = await startThresholdTest();

    await runAndRender(() => services.audioSession.beginInterruption());

    expect(screen.getByRole('button', { name: 'No' })).toBeDisabled();
  });

  it('reports half the difference between −55 dB and −45 dB', async () => {
    await startThresholdTest();

    await answerEar(['Yes', 'No', 'Yes']);
    await answerEar(['No', 'Yes', 'Yes']);

    expect(screen.getByText(/5 dB softer in your left ear/)).toBeOnTheScreen();
  });

  it('plays "Before" with equal ear gains', async () => {
    const { playback } = await openStoredResult();

    await pressButton('Before');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      earGains: { left: 1, right: 1 },
    });
  });

  it('removes the calibration on reset', async () => {
    const { store } = await openStoredResult();

    await pressButton('Reset calibration');
    await pressButton('Reset calibration');

    expect(store.getState().calibrations).toEqual([]);
  });
});

it('links to the doctor advice when one ear hears nothing', async () => {
  await startThresholdTest();

  await answerEar(['Yes', 'No', 'Yes']);
  await answerEar(['No', 'No', 'No', 'No', 'No']);

  expect(
    screen.getByRole('button', { name: 'When to see a doctor' }),
  ).toBeOnTheScreen();
});

describe('Cancel', () => {
  beforeEach(async () => {
    await startThresholdTest();
    await pressButton('Yes');
    await pressButton('Cancel');
  });

  it('keeps the answers on "Keep calibrating"', async () => {
    await pressButton('Keep calibrating');

    expect(screen.getByText(/Sound 2/)).toBeOnTheScreen();
  });

  it('returns to the introduction on "Discard answers"', async () => {
    await pressButton('Discard answers');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('after a lapse', () => {
  async function openLapsedCalibration() {
    const app = await renderApp({
      scenario: 'lapsed',
      data: { calibrations: UNEVEN_CALIBRATIONS },
    });
    app.services.audioRoute.outputDevice = 'headphones';
    await openMoreItem('Calibration');
    return app;
  }

  it('the calibration can be reset', async () => {
    const { store } = await openLapsedCalibration();

    await pressButton('Reset calibration');
    await pressButton('Reset calibration');

    expect(store.getState().calibrations).toEqual([]);
  });

  it('a new run opens the Paywall', async () => {
    await openLapsedCalibration();

    await pressButton('Calibrate again');
    await pressButton(/Start/);

    expect(queryPaywall()).toBeOnTheScreen();
  });
});
