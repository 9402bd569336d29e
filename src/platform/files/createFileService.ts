import pLimit from 'p-limit';
import type { AppDirectory, FileService } from '../../services/FileService';
import { decodeBase64, encodeBase64 } from './base64';
import {
  createFileDialogs,
  type DialogDependencies,
} from './createFileDialogs';
import {
  deleteIfExists,
  listEntryNames,
  prepareDestination,
} from './fileOperations';
import type { FileSystem } from './FileSystem';
import { convertFileUrlToPath } from './fileUrls';
import { deleteLibraryFiles, deleteLocalCopies } from './temporaryFiles';

/** On Android, `keepLocalCopy` fails with this `copyError` for a file of 0 bytes. */
const EMPTY_FILE_ERROR = 'No data was copied to the destination file';

interface FileDependencies extends DialogDependencies {
  fileSystem: FileSystem;
}

export function createFileService(dependencies: FileDependencies): FileService {
  const { fileSystem, documentPicker } = dependencies;
  const directoryPaths: Record<AppDirectory, string> = {
    music: `${fileSystem.DocumentDirectoryPath}/music`,
    // Android shares files from the cache directory only.
    transfer: `${fileSystem.CachesDirectoryPath}/transfer`,
  };
  // Copies and cleanups run in sequence, so that no cleanup deletes a copy in progress.
  const enqueueTask = pLimit(1);

  async function writeText(path: string, text: string): Promise<void> {
    await prepareDestination(fileSystem, path);
    await fileSystem.writeFile(path, encodeBase64(text), 'base64');
  }

  async function copyDocument(uri: string, path: string): Promise<void> {
    const [copy] = await documentPicker.keepLocalCopy({
      files: [{ uri, fileName: 'picked-file' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') {
      await prepareDestination(fileSystem, path);
      await fileSystem.moveFile(convertFileUrlToPath(copy.localUri), path);
    } else if (copy.copyError === EMPTY_FILE_ERROR) {
      await writeText(path, '');
    } else {
      throw new Error('keepLocalCopy returned status "error"');
    }
  }

  return {
    ...createFileDialogs(dependencies),

    getPath: (directory, fileName) =>
      `${directoryPaths[directory]}/${fileName}`,

    copyPickedFile: ({ uri }, path) =>
      enqueueTask(() =>
        copyDocument(uri, path).finally(() => deleteLocalCopies(fileSystem)),
      ),

    async releasePickedFile({ uri }) {
      const path = convertFileUrlToPath(uri);
      // Any other `uri` is the user's own file.
      if (path.startsWith(fileSystem.TemporaryDirectoryPath)) {
        await deleteIfExists(fileSystem, path);
      }
    },

    listFileNames: directory =>
      listEntryNames(fileSystem, directoryPaths[directory]),

    getSizeBytes: async path => (await fileSystem.stat(path)).size,

    readText: async path =>
      decodeBase64(await fileSystem.readFile(path, 'base64')),

    writeText,

    deleteFile: path => deleteIfExists(fileSystem, path),

    clearDirectory: directory =>
      deleteIfExists(fileSystem, directoryPaths[directory]),

    deleteTemporaryFiles: () =>
      enqueueTask(async () => {
        await deleteIfExists(fileSystem, directoryPaths.transfer);
        await deleteLibraryFiles(fileSystem);
      }),
  };
}
