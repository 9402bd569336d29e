import {
  assertBackupSize,
  type Backup,
  createRestoredData,
  getBackupFileName,
  parseBackup,
  serializeBackup,
} from '../domain/backup/backup';
import type {
  FileService,
  PickedFile,
  ShareOutcome,
} from '../services/FileService';
import { attemptWrite } from '../storage/storageErrors';
import type { StateContext } from './StateContext';

const PICKED_FILE_NAME = 'picked-backup.json';

export async function exportBackup({
  store,
  services: { clock, files, logger },
}: StateContext): Promise<ShareOutcome> {
  const now = clock.getNow();
  const path = files.getPath('transfer', getBackupFileName(now));
  await files.writeText(path, serializeBackup(store.getState(), now));
  // The file stays until the next launch, since Android's share target may read it later.
  const outcome = await files.shareFile(path, 'application/json');
  if (outcome === 'shared') {
    attemptWrite(logger, () =>
      store.commitChanges({ lastBackupAt: now.toISOString() }),
    );
  }
  return outcome;
}

/**
 * Rejects with `BackupReadError` for invalid content, and with the error of
 * `files` when `file` is inaccessible.
 */
export async function readBackupFile(
  files: FileService,
  file: PickedFile,
): Promise<Backup> {
  assertBackupSize(file.sizeBytes ?? 0);
  const path = files.getPath('transfer', PICKED_FILE_NAME);
  try {
    await files.copyPickedFile(file, path);
    // Some providers report no size.
    assertBackupSize(await files.getSizeBytes(path));
    return parseBackup(await files.readText(path));
  } finally {
    await files.deleteFile(path);
  }
}

/** Stop playback first, or its session would be written into the restored data. */
export function restoreBackup({ store }: StateContext, backup: Backup): void {
  store.replaceData(createRestoredData(backup, store.getState()));
}
