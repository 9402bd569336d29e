import { render, screen } from '@testing-library/react-native';
import { createBackupText } from '../../../../dev/testing/backups/backupFixtures';
import {
  chooseBackupFile,
  confirmRestore,
} from '../../../../dev/testing/backups/backupInteractions';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  advanceTimers,
  pressButton,
} from '../../../../dev/testing/interactions';
import { allowLoggedErrors } from '../../../../dev/testing/loggedErrors';
import {
  openReadyStore,
  readAllValues,
} from '../../../../dev/testing/storageServices';
import { App } from '../../../App';
import { AppLauncher } from '../../../AppLauncher';

describe('RecoveryScreen', () => {
  async function renderWithSchemaVersion(
    schemaVersion: string,
    services = createTestServices({ scenario: 'free' }),
  ) {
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
    services.keyValueStores[0].set('schemaVersion', '2');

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

  describe('for a subscriber who is offline', () => {
    function renderOffline() {
      const services = createTestServices({ scenario: 'newSubscriber' });
      services.network.setIsConnected(false);
      services.billing.behavior = 'timeout';
      return renderWithSchemaVersion('{', services);
    }

    it('keeps Premium after a restore', async () => {
      const { services } = await renderOffline();

      await chooseBackupFile(services.files, createBackupText());
      await confirmRestore('Replace my data');

      expect(openReadyStore(services).getState().entitlement.premium).toBe(
        true,
      );
    });

    it('keeps Premium after a deletion', async () => {
      const { services } = await renderOffline();

      await pressButton('Start over');
      await pressButton('Delete everything');

      expect(openReadyStore(services).getState().entitlement.premium).toBe(
        true,
      );
    });
  });

  it('returns to onboarding after a deletion', async () => {
    await renderWithSchemaVersion('{');

    await pressButton('Start over');
    await pressButton('Delete everything');

    expect(screen.getByRole('heading', { name: 'Sotto' })).toBeOnTheScreen();
  });
});
