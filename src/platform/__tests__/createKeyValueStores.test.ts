import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { fakeLogger } from '../../../dev/fakes/fakeLogger';
import { createKeyValueStores } from '../createKeyValueStores';

it('opens the two instance ids that installed apps hold their data in', () => {
  const createInstance = jest.fn();

  createKeyValueStores(createInstance, new FakeFileSystem(), fakeLogger);

  expect(createInstance.mock.calls).toEqual([
    [{ id: 'primary' }],
    [{ id: 'mirror' }],
  ]);
});

it('excludes the storage directory from iOS backups', () => {
  const fileSystem = new FakeFileSystem();

  createKeyValueStores(jest.fn(), fileSystem, fakeLogger);

  expect(fileSystem.backupExcludedPaths).toEqual(['/Documents/mmkv']);
});
