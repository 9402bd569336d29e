import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../dev/testing/createTestServices';
import { advanceTimers, pressButton } from '../../dev/testing/interactions';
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
  beforeEach(async () => {
    expectLoggedErrors('render');
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createTestServices();
    jest
      .spyOn(services.reminderScheduler, 'addPressListener')
      .mockImplementationOnce(() => {
        throw new Error('Simulated failure');
      });
    await renderApp({ services });
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the error screen', () => {
    expect(
      screen.getByRole('heading', { name: 'Something went wrong' }),
    ).toBeOnTheScreen();
  });

  it('returns to Home on retry', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
