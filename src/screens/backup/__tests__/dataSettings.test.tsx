import { screen } from '@testing-library/react-native';
import { createRequest } from '../../../../dev/audio/playbackFixtures';
import {
  createBackupAppData,
  createBackupText,
} from '../../../../dev/testing/backups/backupFixtures';
import {
  chooseBackupFile,
  confirmRestore,
} from '../../../../dev/testing/backups/backupInteractions';
import {
  createTestServices,
  type TestOptions,
} from '../../../../dev/testing/createTestServices';
import {
  advancePlayback,
  advanceTimers,
  openMoreItem,
  pressButton,
  queryPaywall,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';
import { setDiskFull } from '../../../../dev/testing/storageServices';

async function renderSettings(options: TestOptions = {}) {
  const services = createTestServices({
    scenario: 'newSubscriber',
    ...options,
  });
  services.reminderScheduler.permission = 'granted';
  const app = await renderApp({ services });
  await openMoreItem('Settings');
  return app;
}

async function renderSettingsWhilePlaying() {
  const app = await renderSettings();
  await runAndRender(() => app.playback.play(createRequest()));
  await advancePlayback(app.services, 30);
  return app;
}

describe('Back up to a file', () => {
  it.each(['newSubscriber', 'lapsed'] as const)(
    'shows the date of the backup in the %s scenario',
    async scenario => {
      await renderSettings({ scenario });

      await pressButton(/Back up to a file/);

      expect(screen.getByText('Last backup: Jan 8, 2027')).toBeOnTheScreen();
    },
  );

  it('reports a full disk', async () => {
    expectLoggedErrors('backup.export');
    const { services } = await renderSettings();
    services.files.isFull = true;

    await pressButton(/Back up to a file/);

    expect(screen.getByText(/The backup didn’t finish/)).toBeOnTheScreen();
  });
});

describe('a user who never subscribed', () => {
  it.each([/Back up to a file/, /Restore a backup/])(
    'gets the Paywall from %s',
    async name => {
      await renderSettings({ scenario: 'free' });

      await pressButton(name);

      expect(queryPaywall()).toBeOnTheScreen();
    },
  );
});

describe('Restore a backup', () => {
  it('shows the date and record counts of the file', async () => {
    const { services } = await renderSettings();

    await chooseBackupFile(services.files, createBackupText());

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /Jan 5, 2027.*Journal entries2Listening sessions3Presets2Saved exercises1/,
    );
  });

  it('warns of journal entries that the file lacks', async () => {
    const { services } = await renderSettings({
      data: { journal: createBackupAppData().journal },
    });

    await chooseBackupFile(services.files, createBackupText({ journal: [] }));

    expect(
      screen.getByText(/You will lose 2 journal entries/),
    ).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const { services, store } = await renderSettings();
    await chooseBackupFile(services.files, createBackupText());

    await pressButton('Cancel');

    expect(store.getState().journal).toEqual([]);
  });

  it('ignores a file whose download ends after Cancel', async () => {
    const { services } = await renderSettings();
    services.files.readText = () =>
      new Promise(resolve =>
        setTimeout(() => resolve(createBackupText()), 5000),
      );
    await chooseBackupFile(services.files, '');

    await pressButton('Cancel');
    await advanceTimers(5000);

    expect(screen.queryByText('Restore this backup?')).toBeNull();
  });

  it('names an invalid value', async () => {
    expectLoggedErrors('backup.read');
    const { services } = await renderSettings();

    await chooseBackupFile(
      services.files,
      createBackupText().replace('"mood":7', '"mood":70'),
    );

    expect(
      screen.getByText('A value is missing or out of range: journal[1].mood'),
    ).toBeOnTheScreen();
  });

  it('reports a file that cannot be copied', async () => {
    expectLoggedErrors('backup.read');
    const { services } = await renderSettings();
    services.files.isFull = true;

    await chooseBackupFile(services.files, createBackupText());

    expect(screen.getByText(/The file couldn’t be opened/)).toBeOnTheScreen();
  });

  it('shows progress until the data is replaced', async () => {
    const { services } = await renderSettings();
    await chooseBackupFile(services.files, createBackupText());

    await pressButton('Replace my data');
    expect(screen.getByText('Restoring your data…')).toBeOnTheScreen();

    await advanceTimers(500);
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('returns to the confirmation with an error when the disk is full', async () => {
    expectLoggedErrors('backup.restore');
    const { services } = await renderSettings();
    await chooseBackupFile(services.files, createBackupText());
    setDiskFull(services, true);

    await confirmRestore('Replace my data');

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /That couldn’t be saved/,
    );
  });

  it('stops playback without adding its session to the restored data', async () => {
    const { services, playback, store } = await renderSettingsWhilePlaying();
    await chooseBackupFile(services.files, createBackupText());

    await confirmRestore('Replace my data');

    expect(playback.stateStore.getState().status).toBe('stopped');
    expect(store.getState()).toMatchObject({
      activeSession: null,
      sessions: createBackupAppData().sessions,
    });
  });

  it('schedules the reminders of the file', async () => {
    const { services } = await renderSettings();
    await chooseBackupFile(services.files, createBackupText());

    await confirmRestore('Replace my data');

    expect([...services.reminderScheduler.scheduledReminders]).toMatchObject([
      ['bedtime', { time: '22:30' }],
    ]);
  });
});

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

  it('shows an error when the deletion fails', async () => {
    expectLoggedErrors('data.delete');
    const { services } = await renderSettings();
    setDiskFull(services, true);

    await deleteAllData();

    expect(screen.getByText(/Your data wasn’t deleted/)).toBeOnTheScreen();
  });
});
