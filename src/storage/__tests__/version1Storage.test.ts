import {
  createBackupText,
  VERSION_1_STORAGE,
} from '../../../dev/testing/backups/backupFixtures';
import {
  createStorageServices,
  openReadyStore,
  readAllValues,
} from '../../../dev/testing/storageServices';
import { parseBackup } from '../../domain/backup/parseBackup';

function createVersion1Services() {
  const services = createStorageServices();
  for (const [key, value] of Object.entries(VERSION_1_STORAGE)) {
    services.keyValueStores.forEach(instance => instance.set(key, value));
  }
  return services;
}

const data = openReadyStore(createVersion1Services()).getState();

it('opens with the same user data as its backup', () => {
  expect(data).toMatchObject(parseBackup(createBackupText()).userData);
});

it.each([
  'entitlement',
  'activeSession',
  'intakeDraft',
  'journalDrafts',
  'exerciseDrafts',
  'lastBackupAt',
] as const)('keeps %s', key => {
  expect(data).toMatchObject({ [key]: JSON.parse(VERSION_1_STORAGE[key]) });
});

it('makes the music file the only song', () => {
  expect(data.songs).toEqual([
    { ...JSON.parse(VERSION_1_STORAGE.musicFile), sizeBytes: null },
  ]);
});

it('is not rewritten by opening', () => {
  const services = createVersion1Services();

  openReadyStore(services);

  expect(readAllValues(services.keyValueStores[0])).toEqual(VERSION_1_STORAGE);
});

it('is not migrated again after a save', () => {
  const services = createVersion1Services();
  const settings = { ...data.settings, sleepVolume: 0.1 };

  openReadyStore(services).commitChanges({ settings });

  expect(openReadyStore(services).getState()).toEqual({ ...data, settings });
});
