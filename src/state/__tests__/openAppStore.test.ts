import { createBackupAppData } from '../../../dev/testing/backups/backupFixtures';
import {
  allowLoggedErrors,
  expectLoggedErrors,
} from '../../../dev/testing/loggedErrors';
import {
  createStorageServices,
  openReadyStore,
  readAllValues,
} from '../../../dev/testing/storageServices';
import { openAppStore, overwriteStoredData } from '../openAppStore';

const data = createBackupAppData();

function createDamagedServices(key: string, value: string) {
  const services = createStorageServices(data);
  services.keyValueStores.forEach(instance => instance.set(key, value));
  return services;
}

describe('openAppStore', () => {
  it('starts before onboarding when storage is empty', () => {
    const store = openReadyStore(createStorageServices());

    expect(store.getState().profile.intake).toBeNull();
  });

  it('loads the stored data', () => {
    expect(openReadyStore(createStorageServices(data)).getState()).toEqual(
      data,
    );
  });

  it('uses the default of a field that storage lacks', () => {
    const services = createStorageServices(data);
    services.keyValueStores.forEach(instance =>
      instance.remove('lastBackupAt'),
    );

    expect(openReadyStore(services).getState().lastBackupAt).toBeNull();
  });

  it('reports a read that throws', () => {
    expectLoggedErrors('storage.read');
    const services = createStorageServices(data);
    services.keyValueStores[0].getString = () => {
      throw new Error('EIO');
    };

    expect(openAppStore(services)).toEqual({
      status: 'unreadable',
      cause: 'readFailed',
    });
  });

  it('does not fall back from a newer version to an older generation', () => {
    const services = createStorageServices(data);
    services.keyValueStores[1].set('schemaVersion', '999');
    services.keyValueStores[1].set('generation', '2');

    expect(openAppStore(services)).toEqual({
      status: 'unreadable',
      cause: 'newerVersion',
    });
  });
});

describe.each([0, 1] as const)('with invalid data in instance %i', index => {
  beforeEach(() => allowLoggedErrors('storage.parse'));

  function createServices() {
    const services = createStorageServices(data);
    services.keyValueStores[index].set('journal', '[{"id":');
    return services;
  }

  it('loads the other instance', () => {
    expect(openReadyStore(createServices()).getState()).toEqual(data);
  });

  it('repairs the instance', () => {
    const services = createServices();

    openAppStore(services);

    expect(services.keyValueStores[index].getString('journal')).toBe(
      JSON.stringify(data.journal),
    );
  });

  it('loads when the disk is too full for the repair', () => {
    expectLoggedErrors('storage.write');
    const services = createServices();
    services.keyValueStores[index].isFull = true;

    expect(openReadyStore(services).getState()).toEqual(data);
  });
});

describe.each([
  ['malformed JSON', 'journal', '[{"id":', 'corrupt'],
  ['a schema violation', 'journal', '[{"id":"entry-1"}]', 'corrupt'],
  ['no valid generation', 'generation', '', 'corrupt'],
  ['no valid version', 'schemaVersion', 'null', 'corrupt'],
  ['a newer version', 'schemaVersion', '999', 'newerVersion'],
])('with %s in both instances', (_description, key, value, cause) => {
  beforeEach(() => allowLoggedErrors('storage.parse'));

  it(`reports the cause ${cause}`, () => {
    expect(openAppStore(createDamagedServices(key, value))).toEqual({
      status: 'unreadable',
      cause,
    });
  });

  it('overwrites nothing', () => {
    const services = createDamagedServices(key, value);
    const initialValues = services.keyValueStores.map(readAllValues);

    openAppStore(services);

    expect(services.keyValueStores.map(readAllValues)).toEqual(initialValues);
  });

  it('loads after overwriteStoredData', () => {
    const services = createDamagedServices(key, value);

    overwriteStoredData(services, data);

    expect(openReadyStore(services).getState()).toEqual(data);
  });
});
