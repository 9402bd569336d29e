import { screen } from '@testing-library/react-native';
import { createBackupAppData } from '../../../../dev/testing/backups/backupFixtures';
import {
  renderSettings,
  renderSettingsWhilePlaying,
} from '../../../../dev/testing/backups/renderSettings';
import {
  openMoreItem,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';
import { setDiskFull } from '../../../../dev/testing/storageServices';

describe('Delete all data', () => {
  async function deleteAllData() {
    await pressButton('Delete all data');
    await pressButton('Delete everything');
  }

  it('returns to onboarding', async () => {
    await renderSettings({ scenario: 'free' });

    await deleteAllData();

    expect(screen.getByRole('heading', { name: 'Sotto' })).toBeOnTheScreen();
  });

  it('stops playback without keeping its session', async () => {
    const { playback, store } = await renderSettingsWhilePlaying();

    await deleteAllData();

    expect(playback.stateStore.getState().status).toBe('stopped');
    expect(store.getState()).toMatchObject({
      activeSession: null,
      sessions: [],
    });
  });

  it('cancels the reminders', async () => {
    const { services } = await renderSettings({
      data: { reminders: createBackupAppData().reminders },
    });
    expect(services.reminderScheduler.scheduledReminders.size).toBe(1);

    await deleteAllData();

    expect(services.reminderScheduler.scheduledReminders.size).toBe(0);
  });

  it('cannot be confirmed while a backup is being saved', async () => {
    const { services } = await renderSettings();
    services.files.saveFile = () => new Promise(() => {});

    await pressButton('Delete all data');
    await pressButton('Back up first');

    expect(
      screen.getByRole('button', { name: 'Delete everything' }),
    ).toBeDisabled();
  });

  it('shows an error when the deletion fails', async () => {
    expectLoggedErrors('data.delete');
    const { services } = await renderSettings();
    setDiskFull(services, true);

    await deleteAllData();

    expect(screen.getByText(/Your data wasn’t deleted/)).toBeOnTheScreen();
  });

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
