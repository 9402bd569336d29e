import { createRestoredData } from '../../../src/domain/backup/backup';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import type { AppData } from '../../../src/domain/schemas/appData';
import version1 from './version1.json';
import version1Minimal from './version1Minimal.json';
import version1Storage from './version1Storage.json';
import version2 from './version2.json';

/** Files like these exist on users' devices: never edit them to make a test pass. */
export const VERSION_1_BACKUP = version1;
export const VERSION_2_BACKUP = version2;
/** Omits every optional field. */
export const MINIMAL_BACKUP = version1Minimal;
/** One MMKV instance as version 1 wrote it: the data of `VERSION_1_BACKUP`, and every device field. */
export const VERSION_1_STORAGE = version1Storage;

export function createBackupText(overrides: object = {}): string {
  return JSON.stringify({ ...VERSION_1_BACKUP, ...overrides });
}

export function createBackupAppData(): AppData {
  return createRestoredData(parseBackup(createBackupText()), {});
}
