type BackupErrorCode =
  | 'tooLarge'
  | 'empty'
  | 'malformed'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidValue'
  | 'duplicateRecord';

/** A file cannot be restored. No data has changed. */
export class BackupReadError extends Error {
  readonly code: BackupErrorCode;
  /** The location of the rejected value, such as `journal[3].loudness`. */
  readonly valuePath: string | undefined;

  constructor(code: BackupErrorCode, valuePath?: string) {
    super(`Backup rejected with code ${code} at ${valuePath ?? 'file level'}`);
    this.name = 'BackupReadError';
    this.code = code;
    this.valuePath = valuePath;
  }
}
