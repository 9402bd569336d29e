import { deleteIfExists, listEntryNames } from './fileOperations';
import type { FileSystem } from './FileSystem';

/** Each call of `keepLocalCopy` creates a cache directory that is named by a UUID. */
const LOCAL_COPY_DIRECTORY = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** iOS copies each picked file to `<bundle identifier>-Inbox`. */
const PICKER_INBOX_DIRECTORY = /-Inbox$/;
/** react-native-html-to-pdf prints to a file with a random name. */
const PRINTED_FILE = /\.pdf$/;

async function deleteMatchingEntries(
  fileSystem: FileSystem,
  directoryPath: string,
  namePattern: RegExp,
): Promise<void> {
  const names = await listEntryNames(fileSystem, directoryPath);
  await Promise.all(
    names
      .filter(name => namePattern.test(name))
      .map(name => deleteIfExists(fileSystem, `${directoryPath}/${name}`)),
  );
}

/** `keepLocalCopy` keeps its partial file after a failure, and does not return that file's path. */
export function deleteLocalCopies(fileSystem: FileSystem): Promise<void> {
  return deleteMatchingEntries(
    fileSystem,
    fileSystem.CachesDirectoryPath,
    LOCAL_COPY_DIRECTORY,
  );
}

/** Deletes every file that the picker and the PDF library write outside Sotto's directories. */
export async function deleteLibraryFiles(
  fileSystem: FileSystem,
): Promise<void> {
  const temporaryPath = fileSystem.TemporaryDirectoryPath;
  await Promise.all([
    deleteLocalCopies(fileSystem),
    deleteMatchingEntries(fileSystem, temporaryPath, PICKER_INBOX_DIRECTORY),
    deleteMatchingEntries(fileSystem, temporaryPath, PRINTED_FILE),
  ]);
}
