import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { createKeyValueStores } from '../createKeyValueStores';

it('opens the two instance ids that installed apps hold their data in', () => {
  const createInstance = jest.fn();

  createKeyValueStores(createInstance, new FakeFileSystem());

  expect(createInstance.mock.calls).toEqual([
    [{ id: 'primary' }],
    [{ id: 'mirror' }],
  ]);
});

it('excludes the storage directory from iOS backups', () => {
  const fileSystem = new FakeFileSystem();

  createKeyValueStores(jest.fn(), fileSystem);

  expect(fileSystem.backupExcludedPaths).toEqual(['/Documents/mmkv']);
});
