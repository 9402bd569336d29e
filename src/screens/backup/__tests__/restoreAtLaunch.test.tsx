import { render, screen } from '@testing-library/react-native';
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
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  advanceTimers,
  openMoreItem,
  openTab,
  pressButton,
  queryPaywall,
} from '../../../../dev/testing/interactions';
import { allowLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  openReadyStore,
  readAllValues,
} from '../../../../dev/testing/storageServices';
import { App } from '../../../App';
import { AppLauncher } from '../../../AppLauncher';
import { DEFAULT_SOUND } from '../../../domain/schemas/sound';

describe('RestoreBackupButton', () => {
  async function renderWithUnknownSubscription() {
    const app = await renderApp({ scenario: 'firstLaunch' });
    app.services.billing.entitlement = createTestServices({
      scenario: 'newSubscriber',
    }).billing.entitlement;
    return app;
  }

  it('takes a subscriber on a new phone to Home', async () => {
    const { services } = await renderWithUnknownSubscription();

    await chooseBackupFile(services.files, createBackupText());
    await confirmRestore('Restore');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it.each(['succeed', 'fail', 'timeout'] as const)(
    'opens the Paywall without a subscription when billing calls %s',
    async behavior => {
      allowLoggedErrors('billing.checkEntitlement', 'billing.getProducts');
      const { services } = await renderApp({ scenario: 'firstLaunch' });
      services.billing.behavior = behavior;

      await pressButton('Restore a backup');
      await advanceTimers(10_000);

      expect(queryPaywall()).toBeOnTheScreen();
    },
  );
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

describe('RecoveryScreen', () => {
  async function renderWithSchemaVersion(schemaVersion: string) {
    const services = createTestServices({ scenario: 'free' });
    services.keyValueStores.forEach(instance =>
      instance.set('schemaVersion', schemaVersion),
    );
    const initialValues = services.keyValueStores.map(readAllValues);
    allowLoggedErrors('storage.parse');
    render(<App launcher={new AppLauncher(services)} />);
    await advanceTimers(0);
    return { services, initialValues };
  }

  it.each([
    ['{', /looks damaged/],
    ['999', /newer version of Sotto/],
  ])(
    'explains the stored schemaVersion %s',
    async (schemaVersion, expectedText) => {
      await renderWithSchemaVersion(schemaVersion);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('overwrites nothing until the user confirms', async () => {
    const { services, initialValues } = await renderWithSchemaVersion('{');

    await pressButton('Try again');
    await chooseBackupFile(services.files, createBackupText());
    await pressButton('Cancel');
    await pressButton('Start over');

    expect(services.keyValueStores.map(readAllValues)).toEqual(initialValues);
  });

  it('reports a retry that fails', async () => {
    await renderWithSchemaVersion('{');

    await pressButton('Try again');

    expect(
      screen.getByText('Your data still can’t be opened.'),
    ).toBeOnTheScreen();
  });

  it('opens the app when a retry succeeds', async () => {
    const { services } = await renderWithSchemaVersion('{');
    services.keyValueStores[0].set('schemaVersion', '1');

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('restores a backup without a subscription', async () => {
    const { services } = await renderWithSchemaVersion('{');

    await chooseBackupFile(services.files, createBackupText());
    await confirmRestore('Replace my data');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(openReadyStore(services).getState().journal).toHaveLength(2);
  });

  it('returns to onboarding after a deletion', async () => {
    await renderWithSchemaVersion('{');

    await pressButton('Start over');
    await pressButton('Delete everything');

    expect(screen.getByRole('heading', { name: 'Sotto' })).toBeOnTheScreen();
  });
});
