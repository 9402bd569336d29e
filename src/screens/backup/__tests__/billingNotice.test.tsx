import { screen } from '@testing-library/react-native';
import {
  openMoreItem,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

describe('Delete all data', () => {
  it.each([
    ['an active', '2027-06-01T00:00:00Z'],
    ['an unconfirmed', '2028-02-01T00:00:00Z'],
  ])('shows the billing notice for %s subscription', async (_, dateTime) => {
    const { services } = await renderApp({ scenario: 'newSubscriber' });
    await runAndRender(() => services.clock.setNow(dateTime));
    await openMoreItem('Settings');

    await pressButton('Delete all data');

    expect(screen.getByText(/billing continue/)).toBeOnTheScreen();
  });
});
