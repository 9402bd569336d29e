import { screen } from '@testing-library/react-native';
import { createBackupText } from '../dev/testing/backups/backupFixtures';
import {
  chooseBackupFile,
  confirmRestore,
} from '../dev/testing/backups/backupInteractions';
import { openMoreItem, pressButton } from '../dev/testing/interactions';
import { expectLoggedErrors } from '../dev/testing/loggedErrors';
import { renderApp, restartApp } from '../dev/testing/renderApp';
import { openReadyStore } from '../dev/testing/storageServices';

describe('acceptance check 8: backup round trip', () => {
  it('returns all presets, journal entries and sessions after export, deletion and restore', async () => {
    const { store, services } = await renderApp({ scenario: 'premium' });
    const { presets, journal, sessions } = store.getState();
    expect([presets, journal, sessions]).not.toContainEqual([]);

    await openMoreItem('Settings');
    await pressButton(/Back up to a file/);
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(store.getState()).toMatchObject({
      presets: [],
      journal: [],
      sessions: [],
    });

    await chooseBackupFile(
      services.files,
      services.files.sharedFiles[0]?.text ?? '',
    );
    await confirmRestore('Restore');

    const restartedApp = await restartApp(services);
    expect(restartedApp.store.getState()).toMatchObject({
      presets,
      journal,
      sessions,
    });
  });
});

describe('acceptance check 9: corrupt backup', () => {
  it('shows the error for a truncated file and leaves the data unchanged', async () => {
    expectLoggedErrors('backup.read');
    const { store, services } = await renderApp({ scenario: 'premium' });
    const initialData = store.getState();

    await openMoreItem('Settings');
    await chooseBackupFile(services.files, createBackupText().slice(0, 1500));

    expect(
      screen.getByRole('heading', { name: 'This backup can’t be read' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('The file is incomplete or damaged.'),
    ).toBeOnTheScreen();
    expect(openReadyStore(services).getState()).toEqual(initialData);
  });
});
