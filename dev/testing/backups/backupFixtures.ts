import {
  createRestoredData,
  parseBackup,
} from '../../../src/domain/backup/backup';
import type { AppData } from '../../../src/domain/schemas/appData';
import version1 from './version1.json';
import version1Minimal from './version1Minimal.json';

/** Files like these exist on users' devices: never edit them to make a test pass. */
export const VERSION_1_BACKUP = version1;
/** Omits every optional field. */
export const MINIMAL_BACKUP = version1Minimal;

export function createBackupText(overrides: object = {}): string {
  return JSON.stringify({ ...VERSION_1_BACKUP, ...overrides });
}

export function createBackupAppData(): AppData {
  return createRestoredData(parseBackup(createBackupText()), {});
}
