import type { Logger } from '../services/Logger';

/** A write did not reach storage, typically because the disk is full. */
export class StorageWriteError extends Error {
  constructor(keys: readonly string[], cause: unknown) {
    super(`Failed to write keys [${keys.join(', ')}]: ${String(cause)}`);
    this.name = 'StorageWriteError';
  }
}

/** A change was refused before anything was written, which indicates a bug in its caller. */
export class DataValidationError extends Error {
  constructor(key: string, reason: string) {
    super(`Invalid value for key "${key}": ${reason}`);
    this.name = 'DataValidationError';
  }
}

/** Runs a `write` whose failure must not fail the caller's operation. */
export function attemptWrite(logger: Logger, write: () => void): void {
  try {
    write();
  } catch (error) {
    logStorageError(logger, error);
  }
}

/** Logs a failed or refused write. Any other `error` is thrown again. */
export function logStorageError(logger: Logger, error: unknown): void {
  if (error instanceof StorageWriteError) {
    logger.logError('storage.write', error);
  } else if (error instanceof DataValidationError) {
    logger.logError('storage.validate', error);
  } else {
    throw error;
  }
}
