import { screen } from '@testing-library/react-native';
import { answerIntake } from '../dev/testing/answerIntake';
import { pressButton, pressByRole } from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';

describe('acceptance check 1: intake red flag', () => {
  beforeEach(async () => {
    await renderApp({ scenario: 'firstLaunch' });
    await pressButton('Get started');
    await answerIntake({ side: 'Left ear', suddenOnset: 'Yes' });
  });

  it('shows the doctor advice with the user’s flags', () => {
    expect(
      screen.getByRole('heading', {
        name: 'Please see a doctor or audiologist',
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText('You hear it in one ear only')).toBeOnTheScreen();
    expect(screen.getByText('It started suddenly')).toBeOnTheScreen();
  });

  it('disables Continue before the advice is acknowledged', () => {
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('continues to the plan after the advice is acknowledged', async () => {
    await pressByRole('checkbox', 'I have read this advice');
    await pressButton('Continue');

    expect(
      screen.getByRole('heading', { name: 'Your starting plan' }),
    ).toBeOnTheScreen();
  });
});
