import {
  type Backup,
  createRestoredData,
  getBackupFileName,
  MAX_BACKUP_SIZE_BYTES,
  serializeBackup,
} from '../domain/backup/backup';
import { BackupError } from '../domain/backup/BackupError';
import { parseBackup } from '../domain/backup/parseBackup';
import type {
  FileService,
  PickedFile,
  SaveOutcome,
} from '../services/FileService';
import { attemptWrite } from '../storage/storageErrors';
import type { StateContext } from './StateContext';

/** Gives each read its own copy, because a canceled read may still be running. */
let readCount = 0;

/** `tooLarge`: nothing was saved, because a restore would refuse the file. */
export type ExportOutcome = SaveOutcome | 'tooLarge';

export async function exportBackup({
  store,
  services: { clock, files, logger },
}: StateContext): Promise<ExportOutcome> {
  const now = clock.getNow();
  const path = files.getPath('transfer', getBackupFileName(now));
  await files.writeText(path, serializeBackup(store.getState(), now));
  if ((await files.getSizeBytes(path)) > MAX_BACKUP_SIZE_BYTES) {
    await files.deleteFile(path);
    return 'tooLarge';
  }
  // The file stays until the next launch, since the receiving app may read it later.
  const outcome = await files.saveFile(path, 'application/json');
  if (outcome === 'saved') {
    attemptWrite(logger, () =>
      store.commitChanges({ lastBackupAt: now.toISOString() }),
    );
  }
  return outcome;
}

/**
 * Rejects with `BackupError` for invalid content, and with the error of
 * `files` when `file` is inaccessible.
 */
export async function readBackupFile(
  files: FileService,
  file: PickedFile,
): Promise<Backup> {
  readCount += 1;
  const path = files.getPath('transfer', `picked-backup-${readCount}.json`);
  try {
    assertBackupSize(file.sizeBytes ?? 0);
    await files.copyPickedFile(file, path);
    // Some providers report no size.
    assertBackupSize(await files.getSizeBytes(path));
    return parseBackup(await files.readText(path));
  } catch (error) {
    throw error instanceof URIError ? new BackupError('notText') : error;
  } finally {
    await Promise.all([files.deleteFile(path), files.releasePickedFile(file)]);
  }
}

function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupError('tooLarge');
  }
}

/** Stop playback first, or its session would be written into the restored data. */
export function restoreBackup({ store }: StateContext, backup: Backup): void {
  const { sessions, cbt, journal } = backup.userData;
  store.replaceData(createRestoredData(backup, store.getState()), {
    sessions,
    cbt,
    journal,
  });
}
