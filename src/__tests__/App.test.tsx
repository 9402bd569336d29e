import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../dev/testing/createTestServices';
import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';

describe('App', () => {
  it('attaches a new React tree to the sound that is already playing', async () => {
    const { services } = await renderApp({ scenario: 'premium' });
    await pressButton('Quick Relief');
    screen.unmount();

    await renderApp({ services });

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
