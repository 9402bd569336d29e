import type { RejectedRecord } from './identifyRecord';

type BackupErrorCode =
  | 'tooLarge'
  | 'notText'
  | 'empty'
  | 'malformed'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidValue'
  | 'duplicateRecord';

/** A file cannot be restored. No data has changed. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** Holds user data, so the message gives only its position. */
  readonly record: RejectedRecord | undefined;

  constructor(code: BackupErrorCode, record?: RejectedRecord) {
    const position = record
      ? `${record.key}[${record.index ?? ''}]`
      : 'file level';
    super(`Backup rejected with code ${code} at ${position}`);
    this.name = 'BackupError';
    this.code = code;
    this.record = record;
  }
}
