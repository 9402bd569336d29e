import { screen } from '@testing-library/react-native';
import { answerIntake } from '../../../../dev/testing/answerIntake';
import {
  openMoreItem,
  pressAndroidBack,
  pressButton,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { setDiskFull } from '../../../../dev/testing/storageServices';

async function openIntake() {
  const app = await renderApp({ scenario: 'firstLaunch' });
  await pressButton('Get started');
  return app;
}

describe('IntakeScreen', () => {
  it('comes after the not-a-medical-device notice', async () => {
    await renderApp({ scenario: 'firstLaunch' });

    expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  });

  it('disables Continue until the question is answered', async () => {
    await openIntake();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('keeps an answer when the user goes back', async () => {
    await openIntake();
    await selectRadio('Over a year');
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Over a year' })).toBeChecked();
  });

  it('resumes at the first unanswered question after a restart', async () => {
    const { services } = await openIntake();
    await selectRadio('Over a year');

    await restartApp(services);
    await pressButton('Get started');

    expect(screen.getByText('2 of 8')).toBeOnTheScreen();
  });

  it('resumes at the last question after a restart on the doctor advice', async () => {
    const { services } = await openIntake();
    await answerIntake({ side: 'Left ear' });

    await restartApp(services);
    await pressButton('Get started');

    expect(screen.getByText('8 of 8')).toBeOnTheScreen();
  });

  it('starts a retake from the saved answers, not from an abandoned retake', async () => {
    await renderApp({ data: { intakeDraft: { duration: 'overOneYear' } } });
    await openMoreItem('Settings');

    await pressButton('Retake intake');

    expect(screen.getByRole('radio', { name: '3 to 12 months' })).toBeChecked();
  });

  it('goes straight to the plan when there is no red flag', async () => {
    await openIntake();

    await answerIntake();

    expect(
      screen.getByRole('heading', { name: 'Your starting plan' }),
    ).toBeOnTheScreen();
  });

  it('opens Home at the next launch once it is complete', async () => {
    const { services } = await openIntake();
    await answerIntake();

    await restartApp(services);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows an error when an answer cannot be saved', async () => {
    const { services } = await openIntake();
    setDiskFull(services, true);

    await selectRadio('Over a year');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

it('returns to the previous question on Android’s Back', async () => {
  await renderApp({ scenario: 'firstLaunch' });
  await pressButton('Get started');
  await selectRadio('Over a year');
  await pressButton('Continue');

  await pressAndroidBack();

  expect(screen.getByText('1 of 8')).toBeOnTheScreen();
});
