import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';

const STOP_TIME_TEXT = /Around 3:12\sAM$/;

function launchAfterKill() {
  const lastPlayingAt = new Date(2027, 0, 8, 3, 12).toISOString();
  return renderApp({ scenario: 'free', data: { lastPlayingAt } });
}

describe('after the process ended during playback', () => {
  it('Home says when the sound stopped', async () => {
    await launchAfterKill();

    expect(screen.getByText(STOP_TIME_TEXT)).toBeOnTheScreen();
  });

  it('the notice opens the battery settings on Android', async () => {
    const { services } = await launchAfterKill();

    await pressButton('Open battery settings');

    expect(services.systemLinks.openedTargets).toEqual(['batterySettings']);
  });

  it('the notice has no such link on iOS', async () => {
    const { services } = await launchAfterKill();
    services.systemLinks.openBatterySettings = null;

    await restartApp(services);

    expect(screen.queryByText('Open battery settings')).toBeNull();
  });

  it('a closed notice does not return', async () => {
    const { services } = await launchAfterKill();

    await pressButton('Close');
    await restartApp(services);

    expect(screen.queryByText(STOP_TIME_TEXT)).toBeNull();
  });
});
