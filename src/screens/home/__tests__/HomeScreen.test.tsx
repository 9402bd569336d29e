import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

describe('HomeScreen', () => {
  it.each([
    ['2027-01-09T03:00:00Z', 'Rest easy'],
    ['2027-01-09T08:00:00Z', 'Good morning'],
    ['2027-01-09T12:00:00Z', 'Good afternoon'],
    ['2027-01-09T18:00:00Z', 'Good evening'],
  ])('at %s greets with "%s"', async (dateTime, name) => {
    const { services } = await renderApp();

    await runAndRender(() => services.clock.setNow(dateTime));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('suggests the next plan step once the user has done one', async () => {
    await renderApp({ scenario: 'free' });
    await pressButton('Find your pitch');
    await pressButton('Save match');

    await openTab('Home');

    expect(
      screen.getByRole('button', { name: 'Try Sleep Mode' }),
    ).toBeOnTheScreen();
  });

  it('suggests the active program’s next day after the plan', async () => {
    await renderApp({ scenario: 'premium', data: { plan: [] } });

    expect(
      screen.getByRole('button', { name: 'Focus, day 4' }),
    ).toBeOnTheScreen();
  });

  it('suggests a sound with no plan step and no program', async () => {
    await renderApp({ scenario: 'free', data: { plan: [] } });

    expect(
      screen.getByRole('button', { name: 'Listen for a while' }),
    ).toBeOnTheScreen();
  });

  it('shows the current streak', async () => {
    await renderApp({ scenario: 'premium' });

    expect(
      screen.getByRole('button', { name: 'Current streak' }),
    ).toHaveTextContent(/3 days/);
  });
});
