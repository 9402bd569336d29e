import type * as DocumentPicker from '@react-native-documents/picker';
import type Share from 'react-native-share';
import type { AppDirectory, FileService } from '../../services/FileService';
import {
  deleteIfExists,
  getParentPath,
  prepareDestination,
} from './fileOperations';
import type { FileSystem } from './FileSystem';
import { convertFileUrlToPath, convertPathToFileUrl } from './fileUrls';

/** On Android, `keepLocalCopy` fails with this `copyError` for a file of 0 bytes. */
const EMPTY_FILE_ERROR = 'No data was copied to the destination file';

interface FileLibraries {
  fileSystem: FileSystem;
  documentPicker: Pick<
    typeof DocumentPicker,
    'isErrorWithCode' | 'keepLocalCopy' | 'pick'
  > & {
    errorCodes: { OPERATION_CANCELED: string };
    types: { allFiles: string; audio: string };
  };
  share: Pick<typeof Share, 'open'>;
}

export function createFileService({
  fileSystem,
  documentPicker,
  share,
}: FileLibraries): FileService {
  const directoryPaths: Record<AppDirectory, string> = {
    music: `${fileSystem.DocumentDirectoryPath}/music`,
    // Android shares files from the cache directory only.
    transfer: `${fileSystem.CachesDirectoryPath}/transfer`,
  };

  function getErrorCode(error: unknown): string {
    return documentPicker.isErrorWithCode(error) ? error.code : 'unknown';
  }

  async function writeText(path: string, text: string): Promise<void> {
    await prepareDestination(fileSystem, path);
    await fileSystem.writeFile(path, text, 'utf8');
  }

  return {
    getPath: (directory, fileName) =>
      `${directoryPaths[directory]}/${fileName}`,

    async pickFile(fileType) {
      const { audio, allFiles } = documentPicker.types;
      try {
        const [{ uri, name, size }] = await documentPicker.pick({
          type: fileType === 'audio' ? audio : allFiles,
        });
        return { uri, name, sizeBytes: size };
      } catch (error) {
        const code = getErrorCode(error);
        if (code === documentPicker.errorCodes.OPERATION_CANCELED) {
          return null;
        }
        // The picker's messages can name the user's file, so they are left out.
        throw new Error(`pick failed with code ${code}`);
      }
    },

    async copyPickedFile({ uri }, path) {
      const [copy] = await documentPicker.keepLocalCopy({
        files: [{ uri, fileName: 'picked-file' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        if (copy.copyError === EMPTY_FILE_ERROR) {
          return writeText(path, '');
        }
        throw new Error('keepLocalCopy returned status "error"');
      }
      const copyPath = convertFileUrlToPath(copy.localUri);
      try {
        await prepareDestination(fileSystem, path);
        await fileSystem.moveFile(copyPath, path);
      } finally {
        // keepLocalCopy creates a new directory on each call.
        await fileSystem.unlink(getParentPath(copyPath));
      }
    },

    getSizeBytes: async path => (await fileSystem.stat(path)).size,

    readText: path => fileSystem.readFile(path, 'utf8'),

    writeText,

    deleteFile: path => deleteIfExists(fileSystem, path),

    clearDirectory: directory =>
      deleteIfExists(fileSystem, directoryPaths[directory]),

    async shareFile(path, mimeType) {
      const { success } = await share.open({
        url: convertPathToFileUrl(path),
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}
