import { screen } from '@testing-library/react-native';
import { FAKE_NOW } from '../../../../dev/fakes/FakeClock';
import { createScenarioData } from '../../../../dev/scenarios/createScenarioData';
import {
  createBackupText,
  MINIMAL_BACKUP,
} from '../../../../dev/testing/backups/backupFixtures';
import {
  chooseBackupFile,
  confirmRestore,
} from '../../../../dev/testing/backups/backupInteractions';
import {
  openMoreItem,
  openTab,
  pressButton,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { DEFAULT_SOUND } from '../../../domain/schemas/sound';

describe('RestoreBackupButton', () => {
  it('restores on a new phone that knows of no subscription', async () => {
    const { services } = await renderApp({ scenario: 'firstLaunch' });

    await chooseBackupFile(services.files, createBackupText());
    await confirmRestore('Restore');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('restores what a former subscriber backed up before deleting it', async () => {
    const { services, store } = await renderApp({ scenario: 'lapsed' });
    const { journal } = store.getState();
    await openMoreItem('Settings');
    await pressButton('Delete all data');
    await pressButton('Back up first');
    await pressButton('Delete everything');

    await chooseBackupFile(
      services.files,
      services.files.sharedFiles[0]?.text ?? '',
    );
    await confirmRestore('Restore');

    expect(store.getState().journal).toEqual(journal);
  });
});

describe('a restored minimal backup with dangling references', () => {
  const text = JSON.stringify({
    ...MINIMAL_BACKUP,
    folders: [],
    presets: MINIMAL_BACKUP.presets.slice(0, 1),
    cbt: [{ ...MINIMAL_BACKUP.cbt[0], exerciseId: 'missing' }],
    plan: [
      {
        id: 'step',
        kind: 'program',
        targetId: 'missing',
        order: 1,
        done: false,
      },
    ],
    settings: {
      lastPresetId: 'missing',
      editorSelection: {
        sound: DEFAULT_SOUND,
        presetId: 'missing',
        timerMin: null,
      },
      sleepSelection: {
        sound: DEFAULT_SOUND,
        presetId: 'missing',
        timerMin: 20,
      },
    },
  });

  async function renderRestoredApp() {
    const { entitlement } = createScenarioData(
      'newSubscriber',
      new Date(FAKE_NOW),
    );
    const { services } = await renderApp({
      scenario: 'firstLaunch',
      data: { entitlement },
    });
    await chooseBackupFile(services.files, text);
    await confirmRestore('Restore');
  }

  it.each(['Sounds', 'Programs', 'Journal'])('opens the %s tab', async name => {
    await renderRestoredApp();

    await openTab(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it.each([
    [/^Insights/, 'Insights'],
    [/^Exercises/, 'Exercises'],
    [/^Relief Engine/, 'Find your relief'],
    [/^Calibration/, 'Calibration'],
    [/^Your plan/, 'Your starting plan'],
  ])('opens the screen %s', async (rowName, expectedHeading) => {
    await renderRestoredApp();

    await openMoreItem(rowName);

    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  });
});
