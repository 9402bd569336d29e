import { z } from 'zod';
import { toLocalDate } from '../../utils/localDate';
import { findCollectionWithDuplicates } from '../appData/duplicateRecords';
import {
  migrateData,
  SCHEMA_VERSION,
  versionedDataSchema,
} from '../appData/migrations';
import {
  type AppData,
  deviceDataSchema,
  type UserData,
  userDataSchema,
} from '../schemas/appData';
import type { JournalEntry } from '../schemas/journal';
import { dateTimeSchema } from '../schemas/primitives';
import { BackupReadError } from './BackupReadError';
import { normalizeUserData } from './normalizeUserData';

export const MAX_BACKUP_SIZE_MB = 25;
const BYTES_PER_MB = 1_000_000;

/** The fields that identify a backup of any version. */
const headerSchema = versionedDataSchema.extend({
  exportedAt: z.string(),
  profile: z.looseObject({}),
});
const contentSchema = userDataSchema.extend({ exportedAt: dateTimeSchema });

export interface Backup {
  exportedAt: string;
  userData: UserData;
}

export function getBackupFileName(now: Date): string {
  return `sotto-backup-${toLocalDate(now)}.json`;
}

export function serializeBackup(data: UserData, now: Date): string {
  const userDataKeys = userDataSchema.keyof().options;
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    ...Object.fromEntries(userDataKeys.map(key => [key, data[key]])),
  });
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    throw new BackupReadError('tooLarge');
  }
}

/** Throws `BackupReadError` unless the whole of `text` is valid. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte-order mark.
  const header = headerSchema.safeParse(parseJson(text.trim()));
  if (!header.success) {
    throw new BackupReadError('notBackup');
  }
  if (header.data.schemaVersion > SCHEMA_VERSION) {
    throw new BackupReadError('newerVersion');
  }
  const content = contentSchema.safeParse(migrateData(header.data));
  if (!content.success) {
    const [issue] = content.error.issues;
    throw new BackupReadError(
      'invalidValue',
      issue && z.core.toDotPath(issue.path),
    );
  }
  const { exportedAt, ...userData } = content.data;
  const collection = findCollectionWithDuplicates(userData);
  if (collection !== undefined) {
    throw new BackupReadError('duplicateRecord', collection);
  }
  return {
    exportedAt,
    userData: normalizeUserData(userData, toLocalDate(new Date(exportedAt))),
  };
}

/** Drops the drafts and the active session of `currentData`, and keeps what belongs to the phone. */
export function createRestoredData(
  { exportedAt, userData }: Backup,
  currentData: Partial<AppData>,
): AppData {
  return {
    ...userData,
    ...deviceDataSchema.parse({
      entitlement: currentData.entitlement,
      pendingPurchaseAt: currentData.pendingPurchaseAt,
      songs: currentData.songs,
      musicPosition: currentData.musicPosition,
      lastBackupAt: exportedAt,
    }),
  };
}

/** Counts the entries of `journal` that `backup` lacks or holds in an older form. */
export function countLostEntries(
  journal: readonly JournalEntry[],
  backup: Backup,
): number {
  const updateTimesByDate = new Map(
    backup.userData.journal.map(entry => [entry.date, entry.updatedAt]),
  );
  return journal.filter(
    entry => entry.updatedAt > (updateTimesByDate.get(entry.date) ?? ''),
  ).length;
}

function parseJson(text: string): unknown {
  if (text === '') {
    throw new BackupReadError('empty');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) {
      throw error;
    }
    throw new BackupReadError(text.startsWith('{') ? 'malformed' : 'notBackup');
  }
}
