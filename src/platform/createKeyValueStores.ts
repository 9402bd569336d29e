import type { Configuration } from 'react-native-mmkv';
import type { KeyValueStore } from '../services/deviceServices';
import { createErrorHandler, type Logger } from '../services/Logger';
import type { Services } from '../services/Services';
import { createBackupExcludedDirectory } from './files/fileOperations';
import type { FileSystem } from './files/FileSystem';

export function createKeyValueStores(
  createInstance: (configuration: Configuration) => KeyValueStore,
  fileSystem: FileSystem,
  logger: Logger,
): Services['keyValueStores'] {
  // MMKV's default directory on both platforms.
  const directoryPath = `${fileSystem.DocumentDirectoryPath}/mmkv`;
  // The exclusion applies to an existing directory too, so launch need not wait for it.
  createBackupExcludedDirectory(fileSystem, directoryPath).catch(
    createErrorHandler(logger, 'storage.excludeFromBackup'),
  );

  return [createInstance({ id: 'primary' }), createInstance({ id: 'mirror' })];
}
