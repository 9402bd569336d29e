import { toLocalDate } from '../../utils/localDate';
import { SCHEMA_VERSION } from '../appData/migrations';
import { listSessions } from '../insights/sessions';
import {
  type AppData,
  deviceDataSchema,
  type UserData,
  userDataSchema,
} from '../schemas/appData';
import { capStoredVolumes } from '../sound/origins';

/**
 * Applies to export and restore alike. Converting a file takes up to three
 * characters per byte, and a Hermes string holds at most 2^28.
 */
export const MAX_BACKUP_SIZE_MB = 80;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

export interface Backup {
  exportedAt: string;
  userData: UserData;
}

export function getBackupFileName(now: Date): string {
  return `sotto-backup-${toLocalDate(now)}.json`;
}

export function serializeBackup(data: AppData, now: Date): string {
  const userDataKeys = userDataSchema.keyof().options;
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    ...Object.fromEntries(userDataKeys.map(key => [key, data[key]])),
    sessions: listSessions(data),
  });
}

/** Drops the drafts and the active session of `currentData`, and keeps what belongs to the phone. */
export function createRestoredData(
  { exportedAt, userData }: Backup,
  currentData: Partial<AppData>,
): AppData {
  // Only the warning on this phone can lift the cap.
  const isVolumeCapEnabled =
    userData.settings.isVolumeCapEnabled ||
    (currentData.settings?.isVolumeCapEnabled ?? true);
  return {
    ...userData,
    settings: capStoredVolumes({ ...userData.settings, isVolumeCapEnabled }),
    ...deviceDataSchema.parse({
      entitlement: currentData.entitlement,
      pendingPurchaseAt: currentData.pendingPurchaseAt,
      songs: currentData.songs,
      musicPosition: currentData.musicPosition,
      lastBackupAt: exportedAt,
    }),
  };
}
