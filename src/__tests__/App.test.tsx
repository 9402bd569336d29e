import { render, screen } from '@testing-library/react-native';
import { createRequest } from '../../dev/audio/playbackFixtures';
import { createTestServices } from '../../dev/testing/createTestServices';
import {
  advanceTimers,
  pressButton,
  runAndRender,
} from '../../dev/testing/interactions';
import { expectLoggedErrors } from '../../dev/testing/loggedErrors';
import { renderApp } from '../../dev/testing/renderApp';
import { App } from '../App';

describe('App', () => {
  it('attaches a new React tree to the sound that is already playing', async () => {
    const { launcher } = await renderApp({ scenario: 'premium' });
    await pressButton('Quick Relief');
    screen.unmount();

    render(<App launcher={launcher} />);
    await advanceTimers(0);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('removes exported files at launch', async () => {
    const services = createTestServices();
    await services.files.writeText('/transfer/report.pdf', 'report');

    await renderApp({ services });

    expect(services.files.textsByPath.size).toBe(0);
  });
});

describe('after an error in the React tree', () => {
  function renderFailingApp() {
    expectLoggedErrors('render');
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createTestServices();
    jest
      .spyOn(services.reminderScheduler, 'addPressListener')
      .mockImplementationOnce(() => {
        throw new Error('Simulated failure');
      });
    return renderApp({ services });
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the error screen', async () => {
    await renderFailingApp();

    expect(
      screen.getByRole('heading', { name: 'Something went wrong' }),
    ).toBeOnTheScreen();
  });

  it('returns to Home on retry', async () => {
    await renderFailingApp();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('stops the sound from the error screen', async () => {
    const { playback } = await renderFailingApp();
    await runAndRender(() => playback.play(createRequest()));

    await pressButton('Stop the sound');

    expect(playback.stateStore.getState().status).toBe('stopped');
  });
});
