import { screen } from '@testing-library/react-native';
import {
  createBackupAppData,
  createBackupText,
} from '../../../../dev/testing/backups/backupFixtures';
import {
  chooseBackupFile,
  confirmRestore,
} from '../../../../dev/testing/backups/backupInteractions';
import {
  renderSettings,
  renderSettingsWhilePlaying,
} from '../../../../dev/testing/backups/renderSettings';
import {
  advanceTimers,
  pressButton,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { setDiskFull } from '../../../../dev/testing/storageServices';

describe('Restore a backup', () => {
  it('shows the date and record counts of the file', async () => {
    const { services } = await renderSettings();

    await chooseBackupFile(services.files, createBackupText());

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /Jan 5, 2027.*Journal entries2Listening sessions3Presets2Saved exercises1/,
    );
  });

  it('lists each kind of record that would be lost', async () => {
    const { journal, presets } = createBackupAppData();
    const { services } = await renderSettings({ data: { journal, presets } });

    await chooseBackupFile(
      services.files,
      createBackupText({ journal: [], presets: [] }),
    );

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /What you will loseJournal entries2Presets2.*Pitch and intake answers/,
    );
  });

  it('is open to a former subscriber', async () => {
    const { services, store } = await renderSettings({ scenario: 'lapsed' });

    await chooseBackupFile(services.files, createBackupText());
    await confirmRestore('Replace my data');

    expect(store.getState().journal).toHaveLength(2);
  });

  it('starts Sleep Mode at the volume limit after a backup without one', async () => {
    const { services, playback } = await renderSettings();
    const settings = { isVolumeCapEnabled: false, sleepVolume: 1 };
    await chooseBackupFile(
      services.files,
      createBackupText({ schemaVersion: 2, settings }),
    );
    await confirmRestore('Replace my data');

    await pressButton(/^Sleep Mode/);

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      masterVolume: 0.8,
    });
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

  it('names an invalid record by its kind and date', async () => {
    expectLoggedErrors('backup.read');
    const { services } = await renderSettings();

    await chooseBackupFile(
      services.files,
      createBackupText().replace('"mood":7', '"mood":70'),
    );

    expect(screen.getByText(/Journal entries.*Jan 4, 2027/)).toBeOnTheScreen();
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
