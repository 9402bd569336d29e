import type { FileSystem } from './FileSystem';

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns an empty array when the directory is missing. */
export async function listEntryNames(
  fileSystem: FileSystem,
  path: string,
): Promise<string[]> {
  return (await fileSystem.exists(path)) ? fileSystem.readdir(path) : [];
}

/**
 * Creates the directory if it is missing, and excludes it from iOS backups.
 * On Android, the manifest excludes all of the app's files.
 */
export function createBackupExcludedDirectory(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/**
 * Deletes a file, or a directory with its contents. A rejection omits the
 * native message, because iOS gives a picked file's copy the user's file name.
 */
export async function deleteIfExists(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path).catch((error: { code?: string }) => {
      throw new Error(`unlink failed with code ${error.code}`);
    });
  }
}

/** Creates the parent directory and deletes any file at `path`, because a move on iOS does not overwrite. */
export async function prepareDestination(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  await createBackupExcludedDirectory(fileSystem, getParentPath(path));
  await deleteIfExists(fileSystem, path);
}
